import type { Session } from '@tracker/core/api/protocol';
import * as SecureStore from 'expo-secure-store';

import type { SessionStore } from './ports';

const KEY = 'session';
// By default iOS withholds it while the phone is locked, and copies it to another phone with a backup.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStore: SessionStore = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? 'null') as Session | null,
  write: (session) =>
    session
      ? SecureStore.setItemAsync(KEY, JSON.stringify(session), ACCESS)
      : SecureStore.deleteItemAsync(KEY),
};
