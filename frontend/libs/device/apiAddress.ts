import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 4000;

/** `DODAM_API_URL` as it was at build time, or else the machine that runs Expo. */
export function apiAddress(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configured === 'string') return configured.replace(/\/$/, '');
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!host) throw new Error('Set DODAM_API_URL when building a release.');
  return `http://${host}:${DEVELOPMENT_PORT}`;
}
