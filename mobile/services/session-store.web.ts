import type { Session } from '@tracker/core/api/protocol';

import type { SessionStore } from './ports';
import { storage } from './storage';

const KEY = 'session';

export const sessionStore: SessionStore = {
  read: async () => JSON.parse((await storage.read([KEY]))[0] ?? 'null') as Session | null,
  write: (session) => (session ? storage.write(KEY, JSON.stringify(session)) : storage.remove([KEY])),
};
