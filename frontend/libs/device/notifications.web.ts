import type * as Phone from './notifications';

// In a browser the inbox serves.
export const pushPermission: typeof Phone.pushPermission = async () => 'unsupported';

export const pushToken: typeof Phone.pushToken = () =>
  Promise.reject(new Error('A browser has no push token.'));

export const watchNotificationTaps: typeof Phone.watchNotificationTaps = () => () => {};
