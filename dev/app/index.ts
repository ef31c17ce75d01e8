import { createDeviceAdapters, getApiUrl } from '@rootling/mobile/adapters';
import { createApp } from '@rootling/mobile/app';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { localAds } from './src/localAds';
import { createLocalPurchases } from './src/localPurchases';

/** Under `npm run dev` the API runs on the computer that serves the bundle, at the port that the script passes in. */
function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  if (!port) return getApiUrl();
  const host = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${port}`;
}

registerRootComponent(
  createApp({ ...createDeviceAdapters(getDevApiUrl()), purchases: createLocalPurchases(), ads: localAds }),
);
