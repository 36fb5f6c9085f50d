// A zone far from Korea, with daylight saving time, exposes any use of the device's local date.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'nanoid',
  'gifted-charts-core',
  '@hyunbinseo',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro bundles this package's sources, which patches/ changes; Jest would load its compiled copy.
    '^react-native-element-dropdown$': '<rootDir>/node_modules/react-native-element-dropdown/src',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'android', preset: 'jest-expo/android', testMatch: ['**/*.test.ts?(x)'] },
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/test/acceptance/*.test.ts?(x)', '**/src/adapters/*.test.ts'],
    },
  ],
};
