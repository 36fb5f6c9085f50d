import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'com.gongmobell.app';

const config: ExpoConfig = {
  name: '공모벨',
  slug: 'gongmo-bell',
  scheme: 'gongmobell',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { ko: './assets/locales/ko.json', en: './assets/locales/en.json' },
  android: { package: APPLICATION_ID, allowBackup: false },
  ios: { bundleIdentifier: APPLICATION_ID },
  plugins: ['expo-router', 'expo-background-task', ['expo-localization', { supportedLocales: ['ko', 'en'] }]],
};

export default config;
