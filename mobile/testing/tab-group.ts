import { Mutex } from 'async-mutex';

import type { OtherTabs } from '../services/ports';

/** One browser's tabs. A group of one stands for a phone. */
export class TabGroup {
  /** False for a server reached over plain HTTP, where browsers lend no locks. */
  hasLocks = true;
  /** False while the browser has frozen its tabs: they miss what is announced. */
  isHeard = true;

  private readonly listeners = new Map<OtherTabs, () => void>();
  private readonly mutex = new Mutex();

  private readonly behind = new Set<OtherTabs>();

  join(): OtherTabs {
    const tab: OtherTabs = {
      announce: () => {
        for (const [other, listener] of this.listeners) {
          if (other !== tab) this.behind.add(other);
          if (other !== tab && this.isHeard) void Promise.resolve().then(listener);
        }
      },
      haveNews: () => this.behind.delete(tab),
      listen: (listener) => void this.listeners.set(tab, listener),
      exclusive: (task) => (this.hasLocks ? this.mutex.runExclusive(task) : task()),
    };
    return tab;
  }
}
