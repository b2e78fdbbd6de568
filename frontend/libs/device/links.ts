import { addEventListener, getInitialURL } from 'expo-linking';

/** What comes before a screen's path in an address. */
export const basePath: string = '';

/** Reports the link that launched the app, if any, and each link opened after it. */
export function watchLinks(onLink: (url: string) => void): () => void {
  void getInitialURL().then((url) => url && onLink(url));
  const subscription = addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}

/** A phone has no address bar to reset. */
export function resetAddress(): void {}
