import type { Ledger } from '../ledger/ledger';
import type { JobType } from '../records/job-type';
import { memoize } from '../values/memoize';

const collator = new Intl.Collator(undefined, { numeric: true });

export const typesByName = memoize((jobTypes: Ledger['jobTypes']): readonly JobType[] =>
  jobTypes.values().sort((a, b) => collator.compare(a.name, b.name)),
);
