import type { Point } from '@dodam/domain/rules/account/neighborhoods';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Asks for permission, then for a rough position. Either step may never answer. */
export async function locate(): Promise<Point | 'denied'> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: coords.latitude, lng: coords.longitude };
}
