import type { Moment } from '@tracker/core/values/days';

import { TIMEOUT_MS } from '../services/api';

// A call that ended this quickly can carry twice as much and still fit the timeout.
const QUICK_MS = TIMEOUT_MS / 5;

/** How many records one call should carry on this connection. */
export class Pace {
  size: number;

  private readonly most: number;
  private readonly now: () => Moment;

  constructor(most: number, now: () => Moment) {
    this.size = most;
    this.most = most;
    this.now = now;
  }

  async time<T>(call: () => Promise<T>): Promise<T> {
    const start = Date.parse(this.now());
    const result = await call();
    if (Date.parse(this.now()) - start < QUICK_MS) this.size = Math.min(this.size * 2, this.most);
    return result;
  }

  shrink(failedSize: number = this.size): void {
    this.size = Math.ceil(failedSize / 4);
  }
}
