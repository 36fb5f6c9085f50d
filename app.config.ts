import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APPLICATION_ID = 'com.gongmobell.app';
const ACCENT_COLOR = '#7c3aed';
const SPLASH_IMAGE = './assets/images/splash-icon.png';

const config: ExpoConfig = {
  name: '공모벨',
  slug: 'gongmo-bell',
  scheme: 'gongmobell',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: ACCENT_COLOR,
  locales: { ko: './assets/locales/ko.json', en: './assets/locales/en.json' },
  updates: { enabled: false },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: true },
  },
  plugins: [
    './plugins/withExactAlarms',
    './plugins/withoutDataExtraction',
    './plugins/withoutListenerBootReceiver',
    './plugins/withoutUnusedPermissions',
    // Mods run in reverse order, so this entry must precede expo-notifications to remove its entitlement.
    './plugins/withoutRemotePush',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    // The generated sitemap route would be reachable before the disclaimer.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 112,
        backgroundColor: '#f8fafc',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#090e1a' },
      },
    ],
  ],
};

export default config;
