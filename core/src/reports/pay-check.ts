import type { Job } from '../records/job';
import { groupBy, sumOf } from '../values/lists';
import type { Cents } from '../values/money';

/** Any `count` of these jobs, which are all due the same. */
export interface EqualJobs {
  jobs: Job[];
  count: number;
  /** Whether they would be left out of the selection, or added to it. */
  isSelected: boolean;
}

type Group = Omit<EqualJobs, 'count'> & { amount: Cents };

const MOST_JOBS = 3;
const MOST_POSSIBILITIES = 3;
const MOST_STEPS = 50_000;
/** Of the differences like this one, the share that may have a match before a match means nothing. */
const CHANCE_LIMIT = 0.0125;
const ROUND_STEPS = [5_000, 2_500, 1_000, 500, 100, 50];

function groupsOf(jobs: readonly Job[], isSelected: boolean, sign: number): Group[] {
  const byAmount = groupBy(jobs, (job) => job.dueAmount * sign);
  return [...byAmount].flatMap(([amount, equal]) =>
    amount > 0 ? [{ amount, jobs: equal, isSelected }] : [],
  );
}

/** Each way to take `size` jobs from the groups, which are in ascending order, for at most `most`. */
function* setsOf(
  groups: readonly Group[],
  size: number,
  most: Cents,
  from: number = 0,
  taken: Group[] = [],
): Generator<Group[]> {
  if (size === 0) return yield taken;
  for (let index = from; index < groups.length; index++) {
    const group = groups[index] as Group;
    if (group.amount * size > most) return;
    const isUsedUp = taken.filter((other) => other === group).length === group.jobs.length;
    if (!isUsedUp) yield* setsOf(groups, size - 1, most - group.amount, index, [...taken, group]);
  }
}

/**
 * The smallest sets of jobs that would explain why the pay is `difference` more than was asked. With many
 * jobs some set fits almost any difference, so none is given unless few differences of this size and
 * roundness would have had one.
 */
export function possibleCauses(
  selected: readonly Job[],
  otherPending: readonly Job[],
  difference: Cents,
): EqualJobs[][] {
  const [gap, sign] = [Math.abs(difference), Math.sign(difference)];
  const groups = [...groupsOf(selected, true, -sign), ...groupsOf(otherPending, false, sign)].sort(
    (a, b) => a.amount - b.amount,
  );
  const step = ROUND_STEPS.find((round) => gap % round === 0) ?? 1;
  // The differences like this one run from half of it to half as much again.
  const explained = new Set<Cents>();
  let steps = 0;
  for (let size = 1; size <= MOST_JOBS; size++) {
    const fitting: Group[][] = [];
    for (const set of setsOf(groups, size, gap * 1.5)) {
      const sum = sumOf(set, (group) => group.amount);
      if (sum > gap / 2 && sum % step === 0) explained.add(sum);
      if (explained.size > (CHANCE_LIMIT * gap) / step || ++steps > MOST_STEPS) return [];
      const leavesAJob =
        selected.length === 0 || set.filter((group) => group.isSelected).length < selected.length;
      if (sum === gap && leavesAJob) fitting.push(set);
    }
    if (fitting.length > MOST_POSSIBILITIES) return [];
    if (fitting.length > 0) {
      return fitting.map((set) =>
        [...groupBy(set, (group) => group)].map(([{ jobs, isSelected }, times]) => ({
          jobs,
          isSelected,
          count: times.length,
        })),
      );
    }
  }
  return [];
}
