const fresh = () => ({ status: 'undetermined', answer: 'granted', asked: 0, lastTap: null as unknown });

/** What the phone's system knows. */
export const system = fresh();

export const resetNotifications = () => Object.assign(system, fresh());

/** Stands in for expo-notifications. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: system.status }),
  requestPermissionsAsync: async () =>
    Object.assign(system, { status: system.answer, asked: system.asked + 1 }),
  getDevicePushTokenAsync: async () => ({ data: 'phone-token' }),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};
