import { useWindowDimensions } from 'react-native';

/** The phone's text size as a factor, by which a box of fixed width grows with its words. */
export const useTextScale = (): number => Math.max(1, useWindowDimensions().fontScale);

/** Too large for two columns on a phone, so what stood side by side is stacked. */
export const useLargeText = (): boolean => useTextScale() >= 1.5;
