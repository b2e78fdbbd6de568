import type { ExpoConfig } from 'expo/config';

const appId = 'app.dodam';
const page = '#FFFBF7';

export default {
  name: 'Dodam',
  slug: 'dodam',
  scheme: 'dodam',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { ko: './assets/locales/ko.json' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#FFE5E5' },
    // A rough location finds a neighborhood, and the system's pickers need no access to storage.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: page },
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: process.env.DODAM_API_URL },
  plugins: [
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 140, backgroundColor: page }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dodam finds the neighborhoods near you. Your location stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Dodam lets you choose photos for posts, reviews and care logs.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-notifications',
    '@react-native-community/datetimepicker',
  ],
} satisfies ExpoConfig;
