import type { OtherTabs } from './ports';

const NAME = 'commission-tracker';
const channel = new BroadcastChannel(NAME);

export const otherTabs: OtherTabs = {
  announce: () => channel.postMessage(null),
  listen: (listener) => channel.addEventListener('message', listener),
  // Browsers lend locks only over HTTPS and on localhost. Without one, tabs repeat each other's
  // requests, which idempotency keys make harmless.
  exclusive: async (task) => (isSecureContext ? navigator.locks.request(NAME, task) : task()),
};
