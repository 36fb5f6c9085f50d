import axios, { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { createCatalogueApi, type CatalogueApi } from '@/lib/api/catalogueApi';
import { networkMonitor } from './simulatedDevice';

/** The server runs on the computer that serves the bundle, so a phone on the same network finds it too. */
function getServerUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  const { hostname } = hostUri ? new URL(`http://${hostUri}`) : location;
  return `http://${hostname}:${String(extra?.serverPort)}`;
}

export function createDevelopmentApi(): CatalogueApi {
  const sendRequest = axios.getAdapter('xhr');
  return createCatalogueApi(getServerUrl(), (config) =>
    networkMonitor.isOnline()
      ? sendRequest(config)
      : Promise.reject(new AxiosError('isOnline is false', AxiosError.ERR_NETWORK, config)),
  );
}
