import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

/** Expo Go is told where the dev server is. A development build knows only where its script came from. */
function devServerHost(): string {
  const address: string = Constants.expoConfig?.hostUri ?? NativeModules.SourceCode.getConstants().scriptURL;
  return address.replace(/^\w+:\/\//, '').replace(/(:\d+)?(\/.*)?$/, '');
}

/** Metro refuses to bundle a release with no address; in development the server runs beside Expo's. */
export function apiAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  return `http://${devServerHost()}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
