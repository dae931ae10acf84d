import type { Session } from '@tracker/core/api';
import * as SecureStore from 'expo-secure-store';

import type { SessionVault } from './ports';

const KEY = 'session';

export const vault: SessionVault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? 'null') as Session | null,
  write: (session) =>
    session ? SecureStore.setItemAsync(KEY, JSON.stringify(session)) : SecureStore.deleteItemAsync(KEY),
};
