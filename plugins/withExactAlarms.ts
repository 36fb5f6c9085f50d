import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// Each is granted at installation: USE_EXACT_ALARM from Android 13, SCHEDULE_EXACT_ALARM on Android 12.
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  { $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' } },
];

/** Without an exact-alarm permission, expo-notifications silently schedules inexact alarms. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const permissionNames = EXACT_ALARM_PERMISSIONS.map((permission) => permission.$['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !permissionNames.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...EXACT_ALARM_PERMISSIONS];
    return manifestConfig;
  });

export default withExactAlarms;
