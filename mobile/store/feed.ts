import type { ChangesPage } from '@tracker/core/api/protocol';
import { applyChanges } from '@tracker/core/ledger/ledger';
import { countChanges } from '@tracker/core/records/changes';

import { TIMEOUT_MS, Unreachable } from '../services/api';
import type { DeviceParts } from './account';
import type { Snapshot } from './cache';

const LARGEST_PAGE = 2_000;
// A page that came this quickly can be doubled and still fit the timeout.
const QUICK_MS = TIMEOUT_MS / 5;

/** Reads the change feed in pages that are small enough for the connection. */
export class Feed {
  private readonly options: Pick<DeviceParts, 'api' | 'now'> & { token: string };
  private limit = LARGEST_PAGE;

  constructor(options: Feed['options']) {
    this.options = options;
  }

  /** The snapshot one page further on, or the same one if there is no news. */
  async advance(before: Snapshot, lastSeen?: string): Promise<Snapshot> {
    const page = await this.read(before.cursor, lastSeen ?? before.lastSeen);
    const progress = page.more ? Math.min(page.progress, 0.99) : 1;
    if (countChanges(page) === 0 && page.next === before.cursor && progress === before.progress)
      return before;
    const ledger = applyChanges(before.ledger, page);
    return { ...(page.more ? before : { isFirstLoad: false }), ledger, cursor: page.next, progress };
  }

  private async read(since: string | null, lastSeen?: string): Promise<ChangesPage> {
    const { api, token, now } = this.options;
    const start = Date.parse(now());
    try {
      const page = await api.changes(token, since, {
        lastSeen,
        limit: this.limit < LARGEST_PAGE ? this.limit : undefined,
      });
      if (Date.parse(now()) - start < QUICK_MS) this.limit = Math.min(this.limit * 2, LARGEST_PAGE);
      return page;
    } catch (error) {
      if (error instanceof Unreachable && error.timedOut) this.limit = Math.ceil(this.limit / 4);
      throw error;
    }
  }
}
