import { getStringAsync } from 'expo-clipboard';

/** Empty if the user or the browser doesn't allow it. */
export function copiedText(): Promise<string> {
  return getStringAsync().catch(() => '');
}
