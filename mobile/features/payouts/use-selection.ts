import { recordKey } from '@tracker/core/records/history';
import { isJob, type Payable } from '@tracker/core/rules/payouts';
import { useCallback, useMemo, useState } from 'react';

export interface Selection {
  /** Oldest first. What stops being pending drops out. */
  items: readonly Payable[];
  has(item: Payable): boolean;
  /** Selects them all, or deselects them if all are selected already. */
  toggle(items: readonly Payable[]): void;
  replace(items: readonly Payable[]): void;
}

/** An adjustment may have the id of a job. */
export function keyOfPayable(item: Payable): string {
  return recordKey(isJob(item) ? 'jobs' : 'adjustments', item.id);
}

export function useSelection(candidates: readonly Payable[], first: readonly Payable[] = []): Selection {
  const [keys, setKeys] = useState<ReadonlySet<string>>(() => new Set(first.map(keyOfPayable)));
  const toggle = useCallback((items: readonly Payable[]) => {
    setKeys((before) => {
      const after = new Set(before);
      const isAdding = items.some((item) => !before.has(keyOfPayable(item)));
      for (const item of items) after[isAdding ? 'add' : 'delete'](keyOfPayable(item));
      return after;
    });
  }, []);
  const replace = useCallback((items: readonly Payable[]) => setKeys(new Set(items.map(keyOfPayable))), []);
  return useMemo(() => {
    const has = (item: Payable): boolean => keys.has(keyOfPayable(item));
    return { items: candidates.filter(has), has, toggle, replace };
  }, [candidates, keys, toggle, replace]);
}
