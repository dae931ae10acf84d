import type { Job } from '@tracker/core/records/job';
import { useCallback, useMemo, useState } from 'react';

export interface Selection {
  /** Oldest first. A job that stops being pending drops out. */
  jobs: readonly Job[];
  has(job: Job): boolean;
  /** Selects them all, or deselects them if all are selected already. */
  toggle(jobs: readonly Job[]): void;
  replace(jobs: readonly Job[]): void;
}

export function useSelection(pending: readonly Job[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback((jobs: readonly Job[]) => {
    setIds((before) => {
      const after = new Set(before);
      const isAdding = jobs.some(({ id }) => !before.has(id));
      for (const { id } of jobs) after[isAdding ? 'add' : 'delete'](id);
      return after;
    });
  }, []);
  const replace = useCallback((jobs: readonly Job[]) => setIds(new Set(jobs.map(({ id }) => id))), []);
  return useMemo(() => {
    const has = (job: Job): boolean => ids.has(job.id);
    return { jobs: pending.filter(has), has, toggle, replace };
  }, [pending, ids, toggle, replace]);
}
