import { newId } from './ids';
import type { OtherTabs } from './ports';

const NAME = 'commission-tracker';
const channel = new BroadcastChannel(NAME);
// The last announcement that this tab has caught up with.
let known = localStorage.getItem(NAME);

export const otherTabs: OtherTabs = {
  announce() {
    const announcement = newId();
    if (known === localStorage.getItem(NAME)) known = announcement;
    localStorage.setItem(NAME, announcement);
    channel.postMessage(null);
  },
  haveNews() {
    const before = known;
    known = localStorage.getItem(NAME);
    return known !== before;
  },
  listen: (listener) => channel.addEventListener('message', listener),
  // Browsers lend locks only over HTTPS and on localhost. Without one, tabs repeat each other's
  // requests, which idempotency keys make harmless.
  exclusive: async (task) => (isSecureContext ? navigator.locks.request(NAME, task) : task()),
};
