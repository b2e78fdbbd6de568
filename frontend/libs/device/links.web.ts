export const basePath = __DEV__ ? '' : (process.env.EXPO_BASE_URL ?? '');

/** The navigator reads the address bar itself, and the address waits there during sign-in. */
export const watchLinks = () => () => {};

/** So that the next person does not start on the last one's screen. */
export function resetAddress(): void {
  history.replaceState(null, '', `${basePath}/`);
}
