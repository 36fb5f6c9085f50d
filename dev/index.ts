import './preview.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createExpoCryptoProvider } from '@/adapters/expoCryptoProvider';
import { createExpoFileGateway } from '@/adapters/expoFileGateway';
import { getSystemLanguageCode } from '@/adapters/systemLanguage';
import { registerApp } from '@/registerApp';
import type { AppDependencies } from '@/services/appContext';
import { createBrowserFileGateway } from './browserFileGateway';
import { createDevControls } from './devControls';
import { createDevelopmentApi } from './developmentApi';
import { DevelopmentShell } from './DevelopmentShell';
import { alertScheduler, backgroundScheduler, captureSource, networkMonitor } from './simulatedDevice';

const dependencies: AppDependencies = {
  alertScheduler,
  backgroundScheduler,
  captureSource: Platform.OS === 'ios' ? null : captureSource,
  catalogueApi: createDevelopmentApi(),
  cryptoProvider: createExpoCryptoProvider(),
  fileGateway: Platform.OS === 'web' ? createBrowserFileGateway() : createExpoFileGateway(),
  networkMonitor,
  storage: AsyncStorage,
  getSystemLanguageCode,
};

const context = registerApp(dependencies, DevelopmentShell);
globalThis.devControls = createDevControls(context);
