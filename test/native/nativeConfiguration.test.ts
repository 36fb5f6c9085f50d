import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

interface ModResults {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object; expoPlist: object };
}

function introspectConfiguration(): ModResults {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectConfiguration();

describe('Android manifest', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const permissions = (manifest['uses-permission'] ?? []).map((element) => element.$);

  it('declares only network access, vibration and exact alarms', () => {
    const declaredPermissions = permissions.filter((permission) => permission['tools:node'] !== 'remove');

    expect(new Set(declaredPermissions)).toEqual(
      new Set([
        { 'android:name': 'android.permission.INTERNET' },
        { 'android:name': 'android.permission.VIBRATE' },
        { 'android:name': 'android.permission.USE_EXACT_ALARM' },
        { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
      ]),
    );
  });

  it.each([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_PHONE_STATE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('blocks %s', (name) => {
    expect(permissions).toContainEqual({ 'android:name': name, 'tools:node': 'remove' });
  });

  it.each([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ])('does not block %s, which a library declares and the app needs', (name) => {
    expect(permissions).not.toContainEqual({ 'android:name': name, 'tools:node': 'remove' });
  });

  it('disables cloud backup and device transfer', () => {
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it("removes the notification listener's boot receiver", () => {
    expect(application?.receiver).toEqual([
      {
        $: {
          'android:name': 'com.lesimoes.androidnotificationlistener.BootUpReceiver',
          'tools:node': 'remove',
        },
      },
    ]);
  });

  it.each([
    'expo.modules.updates.ENABLED',
    'firebase_data_collection_default_enabled',
    'firebase_messaging_auto_init_enabled',
  ])('sets %s to false', (name) => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': 'false' },
    });
  });
});

describe('iOS property lists', () => {
  it('has the time-sensitive entitlement and no remote push entitlement', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('permits the background refresh task', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('excludes AsyncStorage from iCloud backup', () => {
    expect(ios.infoPlist).toHaveProperty('RCTAsyncStorageExcludeFromBackup', true);
  });

  it('disables update requests', () => {
    expect(ios.expoPlist).toHaveProperty('EXUpdatesEnabled', false);
  });
});

describe('installed notification listener', () => {
  it('starts onNotificationPosted with the KakaoTalk package check of the patch', () => {
    const sourcePath = path.join(
      REPOSITORY_ROOT,
      'node_modules/react-native-android-notification-listener/android/src/main/java',
      'com/lesimoes/androidnotificationlistener/RNAndroidNotificationListener.java',
    );

    expect(readFileSync(sourcePath, 'utf8').replace(/\s+/g, ' ')).toContain(
      'onNotificationPosted(StatusBarNotification sbn) { if (!KAKAOTALK_PACKAGE_NAME.equals(sbn.getPackageName())) { return; }',
    );
  });
});
