import type { Session } from '@tracker/core/api/protocol';
import * as SecureStore from 'expo-secure-store';

import type { SessionStore } from './ports';
import { storage } from './storage';

const KEY = 'session';
// By default iOS withholds it while the phone is locked, and copies it to another phone with a backup.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** iOS keeps the keychain when the app is removed. Its storage goes, and no sign-in leaves that empty. */
function isNewInstall(): Promise<boolean> {
  return storage.keys().then(
    (keys) => keys.length === 0,
    () => false,
  );
}

export const sessionStore: SessionStore = {
  async read() {
    const text = await SecureStore.getItemAsync(KEY);
    if (text === null) return null;
    if (!(await isNewInstall())) return JSON.parse(text) as Session;
    await SecureStore.deleteItemAsync(KEY);
    return null;
  },
  write: (session) =>
    session
      ? SecureStore.setItemAsync(KEY, JSON.stringify(session), ACCESS)
      : SecureStore.deleteItemAsync(KEY),
};
