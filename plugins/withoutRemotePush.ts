import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const FIREBASE_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_data_collection_default_enabled'];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const withoutFirebaseAutoInitialization: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return manifestConfig;
  });

/** expo-notifications adds the APNs entitlement and links Firebase Messaging. Local alerts need neither. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withoutFirebaseAutoInitialization(withoutPushEntitlement(config));

export default withoutRemotePush;
