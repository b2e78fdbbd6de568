/** The API serves the web app. Expo's development server does not, so there it is named apart. */
export const apiAddress = (): string =>
  __DEV__ ? (process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:4000`) : location.origin;
