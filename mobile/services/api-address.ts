import Constants from 'expo-constants';

/** A release build is given its server's address; in development the server runs beside Expo's. */
export function apiAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
