import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission } from './types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** With `ask`, shows the system's question if it has never been answered. */
export async function pushPermission(ask: boolean): Promise<PushPermission> {
  // Android asks nothing until the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Dodam',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { status } = await Notifications.getPermissionsAsync();
  return ask && status === 'undetermined' ? (await Notifications.requestPermissionsAsync()).status : status;
}

/** The phone's own token, with no service of Expo's between. It fails in Expo Go and in a build without push keys. */
export async function pushToken(): Promise<{ token: string; platform: 'ios' | 'android' }> {
  const { data } = await Notifications.getDevicePushTokenAsync();
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function linkOf({ notification: { request } }: Notifications.NotificationResponse): unknown {
  // On iOS a relay's own keys arrive in the trigger's payload.
  const trigger = request.trigger as { payload?: { link?: unknown } } | null;
  return request.content.data?.link ?? trigger?.payload?.link;
}

/** Reports the link of the notification that launched the app, once, and of each one tapped after it. */
export function watchNotificationTaps(onLink: (link: string) => void): () => void {
  function open(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const link = linkOf(response);
    onLink(typeof link === 'string' ? link : '/inbox');
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
