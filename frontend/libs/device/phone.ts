import { Linking } from 'react-native';

/** Opens the dialler with this number. */
export const dial = (number: string): Promise<unknown> =>
  Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
