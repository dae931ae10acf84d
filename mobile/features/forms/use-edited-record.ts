import type { Collection, RecordOf } from '@tracker/core/records/collections';
import { findRecord } from '@tracker/core/rules/context';

import { readDraft } from '@/store/actions';
import { useWhileFocused } from '@/store/hooks';
import { findRefused } from '@/store/sync-actions';

import { draftName } from './use-editor';
import { useLastSeen } from './use-last-seen';

/** The record behind an editor's address. If it is gone, as it was last seen, so that the typing is kept. */
export function useEditedRecord<C extends Collection>(
  collection: C,
  id: string,
  refusedKey?: string,
): { record?: RecordOf[C]; isDeleted: boolean } {
  const stored = useWhileFocused((state) => findRecord(state.ledger, collection, id));
  const record = useLastSeen(
    stored ??
      ((findRefused(refusedKey)?.record ?? readDraft(draftName(collection, id))?.seen) as
        RecordOf[C] | undefined),
  );
  return { record, isDeleted: record !== stored };
}
