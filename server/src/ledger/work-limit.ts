import { RateLimiterMemory } from 'rate-limiter-flexible';

import { Throttled } from '../accounts/throttle';

/** A write is one unit, and so is each job that it reads. Importing 20,000 jobs and paying them is about 40,000. */
export const WORK_PER_MINUTE = 100_000;

/** Adds units to the work of a write that is under way. */
export type CountWork = (units: number) => void;

/** Keeps one account from taking the whole of a process's time. */
export class WorkLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(perMinute: number) {
    this.limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  }

  /** A write that is admitted runs to its end, so the limit never makes a large one impossible. */
  async admit(accountId: string): Promise<CountWork> {
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(accountId);
    if (consumedPoints > this.limiter.points) throw new Throttled(msBeforeNext, 'changes');
    return (units) => void this.limiter.penalty(accountId, units);
  }
}
