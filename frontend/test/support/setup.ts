import 'react-native-gesture-handler/jestSetup';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { http } from '@/libs/api/http';
import { queryClient } from '@/libs/api/queryClient';
import { useConnection } from '@/libs/stores/connection';
import { endSession } from '@/libs/stores/session';
import { useSettings } from '@/libs/stores/settings';
import { device as mockDevice, resetDevice } from './device';
import { resetNotifications } from './notifications';
import { adapter, resetServer } from './server';

jest.mock('@/libs/device/secrets', () => ({ secrets: require('./device').device.secrets }));
jest.mock('@/libs/device/database', () => ({ database: require('./device').device.database }));
jest.mock('@/libs/device/settings', () => ({ settings: require('./device').device.settings }));
jest.mock('@/libs/device/apiAddress', () => ({ apiAddress: () => 'http://127.0.0.1' }));
jest.mock('@/libs/device/locale', () => ({ deviceLanguage: () => 'en' }));
jest.mock('@/libs/device/location', () => ({ locate: mockDevice.locate }));
jest.mock('@/libs/device/pickers', () => ({ pickPhotos: mockDevice.pick, pickDocuments: mockDevice.pick }));
jest.mock('@/libs/device/network', () => ({
  watchNetwork: (report: any) => (report(mockDevice.connected), () => {}),
}));
jest.mock('@/libs/device/links', () => ({
  basePath: '',
  resetAddress: () => {},
  watchLinks: (open: any) => (mockDevice.launchLink && open(mockDevice.launchLink), () => {}),
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-notifications', () => require('./notifications').notifications);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// FlashList draws nothing without native measurements.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

configure({ asyncUtilTimeout: 60_000 });
http.defaults.adapter = adapter as any;

// The cache saves itself and drops old answers on timers that outlive the screens, and would keep Jest waiting.
const cacheTimers: any[] = [];
timeoutManager.setTimeoutProvider({
  setTimeout(work, delay) {
    cacheTimers.push(setTimeout(work, delay));
    return cacheTimers.at(-1);
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (work, delay) => setInterval(work, delay),
  clearInterval: (timer) => clearInterval(timer),
});
afterAll(async () => {
  await endSession();
  cacheTimers.forEach((timer) => clearTimeout(timer));
});

beforeEach(async () => {
  await endSession();
  queryClient.clear();
  onlineManager.setOnline(true);
  useConnection.setState(useConnection.getInitialState());
  useSettings.setState(useSettings.getInitialState());
  resetDevice();
  resetServer();
  resetNotifications();
});

// The whole app runs here, with clocks and polls that update it between a test's steps. Other errors still show.
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};
