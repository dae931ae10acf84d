import type { ChangesPage } from '@tracker/core/api/protocol';
import { applyChanges } from '@tracker/core/ledger/ledger';
import { countChanges } from '@tracker/core/records/changes';

import { Unreachable } from '../services/api';
import type { DeviceParts } from './account';
import type { Snapshot } from './cache';
import { Pace } from './pace';

const LARGEST_PAGE = 2_000;

/** Reads the change feed in pages that are small enough for the connection. */
export class Feed {
  private readonly options: Pick<DeviceParts, 'api' | 'now'> & { token: string };
  private readonly pace: Pace;

  constructor(options: Feed['options']) {
    this.options = options;
    this.pace = new Pace(LARGEST_PAGE, options.now);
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
    const { api, token } = this.options;
    const limit = this.pace.size < LARGEST_PAGE ? this.pace.size : undefined;
    try {
      return await this.pace.time(() => api.changes(token, since, { lastSeen, limit }));
    } catch (error) {
      if (error instanceof Unreachable && error.timedOut) this.pace.shrink();
      throw error;
    }
  }
}
