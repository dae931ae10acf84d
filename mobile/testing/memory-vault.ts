import type { Session } from '@tracker/core/api';

import type { SessionVault } from '../services/ports';

export function memoryVault(session: Session | null = null): SessionVault {
  let text = JSON.stringify(session);
  return {
    read: async () => JSON.parse(text) as Session | null,
    async write(next) {
      text = JSON.stringify(next);
    },
  };
}
