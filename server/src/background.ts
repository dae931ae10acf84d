import { setImmediate as afterTheReply } from 'node:timers/promises';

import { Refusal } from '@tracker/core/values/refusal';
import type { FastifyBaseLogger } from 'fastify';

import { loggable } from './faults';

/** Work that no request waits for. */
export class Background {
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: FastifyBaseLogger) {}

  start(what: string, task: () => Promise<void>): void {
    const work = afterTheReply()
      .then(task)
      .catch((error: unknown) => {
        if (!(error instanceof Refusal)) this.log.error({ fault: loggable(error) }, `Could not ${what}`);
      })
      .finally(() => this.running.delete(work));
    this.running.add(work);
  }

  async settled(): Promise<void> {
    await Promise.all(this.running);
  }
}
