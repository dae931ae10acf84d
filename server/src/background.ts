import { setMaxListeners } from 'node:events';
import { setImmediate as afterTheReply } from 'node:timers/promises';

import { Refusal } from '@tracker/core/values/refusal';
import type { FastifyBaseLogger } from 'fastify';

import { codeOf, loggable } from './faults';
import type { Health } from './health';

/** Work that no request waits for. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly stopper = new AbortController();
  /** Aborted at shutdown. What a task then leaves undone is taken up after the next start. */
  readonly stopping: AbortSignal = this.stopper.signal;

  constructor(
    private readonly log: FastifyBaseLogger,
    private readonly health: Health,
  ) {
    // Each task may listen, and Node would warn of a leak from the eleventh.
    setMaxListeners(0, this.stopping);
  }

  /** Runs `task` after the reply has gone. It never rejects: a failure is logged. */
  start(what: string, task: () => Promise<unknown>): Promise<unknown> {
    const work = afterTheReply()
      .then(task)
      .catch((error: unknown) => {
        this.health.note(error);
        if (error instanceof Refusal || codeOf(error) === 'ABORT_ERR') return;
        this.log.error({ fault: loggable(error) }, `Could not ${what}`);
      })
      .finally(() => this.running.delete(work));
    this.running.add(work);
    return work;
  }

  stop(): Promise<void> {
    this.stopper.abort();
    return this.settled();
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
