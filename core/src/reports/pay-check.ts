import type { Job } from '../records/job';
import { commissionSum } from '../rules/payouts';
import type { Cents } from '../values/money';

export interface PayCheck {
  /** Received less selected: negative when the pay is short. */
  difference: Cents;
  /** Sets to leave out if the pay is short, or to add if it is over. Smallest sets first. */
  explanations: Job[][];
  /** Whether further sets fit too. */
  hasMore: boolean;
}

const MOST_EXPLANATIONS = 5;

/** Looks for up to three jobs that explain, to the cent, why the pay differs from the selection. */
export function checkPay(selected: readonly Job[], otherPending: readonly Job[], received: Cents): PayCheck {
  const difference = received - commissionSum(selected);
  const gap = Math.abs(difference);
  const candidates = (difference < 0 ? selected : otherPending)
    .filter((job) => job.commissionAmount > 0 && job.commissionAmount <= gap)
    .sort((a, b) => a.commissionAmount - b.commissionAmount);

  const explanations: Job[][] = [];
  const amounts = candidates.map((job) => job.commissionAmount);
  for (const positions of setsSummingTo(amounts, gap)) {
    // Leaving out every job would leave no payout.
    if (difference < 0 && positions.length === selected.length) continue;
    if (explanations.length === MOST_EXPLANATIONS) return { difference, explanations, hasMore: true };
    explanations.push(positions.map((position) => candidates[position] as Job));
  }
  return { difference, explanations, hasMore: false };
}

function* setsSummingTo(ascending: readonly number[], target: number): Generator<number[]> {
  for (const [position, amount] of ascending.entries()) if (amount === target) yield [position];
  yield* pairsSummingTo(ascending, 0, target);
  for (const [position, amount] of ascending.entries()) {
    if (amount * 3 > target) return;
    for (const pair of pairsSummingTo(ascending, position + 1, target - amount)) yield [position, ...pair];
  }
}

/** Walks in from both ends, so triples cost n² steps rather than n³. */
function pairsSummingTo(ascending: readonly number[], start: number, target: number): number[][] {
  const pairs: number[][] = [];
  let high = ascending.length - 1;
  for (let low = start; low < high && pairs.length <= MOST_EXPLANATIONS; low++) {
    const wanted = target - (ascending[low] as number);
    while (high > low && (ascending[high] as number) > wanted) high--;
    for (let match = high; match > low && ascending[match] === wanted; match--) pairs.push([low, match]);
  }
  return pairs;
}
