import AsyncStorage from '@react-native-async-storage/async-storage';
import { createExpoAlertScheduler } from '@/adapters/expoAlertScheduler';
import { createExpoBackgroundScheduler } from '@/adapters/expoBackgroundScheduler';
import { createExpoCryptoProvider } from '@/adapters/expoCryptoProvider';
import { createExpoFileGateway } from '@/adapters/expoFileGateway';
import { createNetInfoNetworkMonitor } from '@/adapters/netInfoNetworkMonitor';
import { createNotificationListenerCaptureSource } from '@/adapters/notificationListenerCaptureSource';
import { getSystemLanguageCode } from '@/adapters/systemLanguage';
import { createCatalogueApi } from '@/lib/api/catalogueApi';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set: set it to the server's address and rebuild");

registerApp({
  alertScheduler: createExpoAlertScheduler(),
  backgroundScheduler: createExpoBackgroundScheduler(),
  captureSource: createNotificationListenerCaptureSource(),
  catalogueApi: createCatalogueApi(apiUrl),
  cryptoProvider: createExpoCryptoProvider(),
  fileGateway: createExpoFileGateway(),
  networkMonitor: createNetInfoNetworkMonitor(),
  storage: AsyncStorage,
  getSystemLanguageCode,
});
