import type { Session } from '@tracker/core/api/protocol';

import type { SessionStore } from '../services/ports';

export function memorySessionStore(session: Session | null = null): SessionStore {
  let text = JSON.stringify(session);
  return {
    read: async () => JSON.parse(text) as Session | null,
    async write(next) {
      text = JSON.stringify(next);
    },
  };
}
