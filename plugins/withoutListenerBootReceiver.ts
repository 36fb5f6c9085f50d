import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const RECEIVER_REMOVAL = {
  'android:name': 'com.lesimoes.androidnotificationlistener.BootUpReceiver',
  'tools:node': 'remove',
};

/**
 * The notification listener's boot receiver starts a foreground service that never calls
 * `startForeground`, which crashes the app. Android binds an enabled listener after a reboot without it.
 */
const withoutListenerBootReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== RECEIVER_REMOVAL['android:name'],
    );
    application.receiver = [...otherReceivers, { $: RECEIVER_REMOVAL }];
    return manifestConfig;
  });

export default withoutListenerBootReceiver;
