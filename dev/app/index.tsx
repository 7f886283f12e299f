import { registerApp } from '@shuttle/mobile/src/register-app';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { fakeWallet, FakeWalletSheet } from './fake-wallet';

/** The development server is on the machine that serves the bundle. */
function getDevelopmentApiUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

registerApp({
  payments: fakeWallet,
  overlay: <FakeWalletSheet />,
  apiUrl: __DEV__ ? getDevelopmentApiUrl() : undefined,
});
