import { definitionOf, type Collection, type RecordOf } from '@tracker/core/records/collections';
import { requireUnpaid } from '@tracker/core/rules/context';
import type { Payable } from '@tracker/core/rules/payouts';
import { capitalized } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { toast } from '@/components/toast-messages';
import { storeDraft } from '@/store/actions';
import { deleteRecord } from '@/store/record-actions';

import { draftName } from './use-editor';

interface DeleteButtonProps<C extends Collection> {
  collection: C;
  record: RecordOf[C];
  /** What the question says will go. */
  message: string;
  onDeleted(): void;
}

/** Says whether the user went through with it. */
export async function confirmDeletion(
  collection: Collection,
  record: RecordOf[Collection],
  message: string,
): Promise<boolean> {
  const { noun } = definitionOf(collection);
  // Refused before the question, rather than after the user has said yes.
  if ('payoutId' in record) requireUnpaid(record as Payable);
  if (!(await confirm({ title: `Delete this ${noun}?`, message, confirmLabel: 'Delete' }))) return false;
  await deleteRecord(collection, record);
  storeDraft(draftName(collection, record.id), undefined);
  toast(`${capitalized(noun)} deleted`);
  return true;
}

export function DeleteButton<C extends Collection>({
  collection,
  record,
  message,
  onDeleted,
}: DeleteButtonProps<C>): ReactNode {
  return (
    <Button
      label={`Delete ${definitionOf(collection).noun}`}
      icon="trash-outline"
      kind="dangerOutline"
      onPress={() =>
        reportFailure(confirmDeletion(collection, record, message).then((isGone) => isGone && onDeleted()))
      }
    />
  );
}
