import {
  definitionOf,
  type Collection,
  type EditableOf,
  type RecordOf,
} from '@tracker/core/records/collections';
import { recordKey } from '@tracker/core/records/history';
import { review } from '@tracker/core/sync/review';
import type { Values } from '@tracker/core/values/objects';
import { capitalized } from '@tracker/core/values/text';
import { useState } from 'react';
import type { z } from 'zod';

import { toast } from '@/components/toast-messages';
import { afterPaint } from '@/services/idle';
import { createRecord, currentLedger, updateRecord } from '@/store/actions';
import { closeRefused, findRefused } from '@/store/sync-actions';

import { NEW, useStack } from '../routes';
import type { Texts } from './record-texts';
import { useDraftForm, type DraftForm } from './use-draft-form';
import { useSubmit, type FormValues } from './use-form';

interface EditorOptions<C extends Collection> {
  collection: C;
  /** Absent for a new one. If it was deleted elsewhere, as it was last seen. */
  record?: RecordOf[C];
  isDeleted: boolean;
  /** Without a record, what a new one starts from. */
  textsFor(record?: RecordOf[C]): Texts<C>;
  schema: z.ZodType<Partial<EditableOf<C>>>;
  /** The refused write whose typing to start from. */
  refusedKey?: string;
  copy?: { ofId: string; texts: Partial<Texts<C>> };
}

export interface Editor<V extends FormValues> extends DraftForm<V, unknown> {
  title: string;
  collection: Collection;
  record?: Values;
  isDeleted: boolean;
  /** It opened with nothing filled in. */
  isBlank: boolean;
  /** `then` runs in place of closing. */
  save(then?: () => void): void;
  close(): void;
}

/** A record's own screen: what it starts from, and how it saves and closes. */
export function useEditor<C extends Collection>(options: EditorOptions<C>): Editor<Texts<C>> {
  const { collection, record, isDeleted, textsFor, schema, refusedKey, copy } = options;
  const { name, noun } = definitionOf(collection);
  const navigation = useStack();
  const [card] = useState(() => findRefused(refusedKey));
  const [prefill] = useState(() => {
    const typed = card && review(card, currentLedger()).commands[0]?.body;
    return typed && record ? textsFor({ ...record, ...typed }) : copy?.texts;
  });
  const draft = useDraftForm({
    name: copy ? `${name}/copy/${copy.ofId}` : `${name}/${refusedKey ?? record?.id ?? NEW}`,
    schema,
    stored: textsFor(record),
    record,
    prefill,
    exists: (id) => currentLedger()[collection].has(id),
  });

  function close(): void {
    draft.finish();
    // The confirmation shows first; bringing the list up to date can wait a frame.
    void afterPaint().then(() => navigation.isFocused() && navigation.goBack());
  }

  const save = useSubmit(draft.form, async (edited, then: () => void = close) => {
    if (!record || isDeleted) await createRecord(collection, record?.id ?? draft.newId.current, edited);
    else if (draft.hasChanges()) await updateRecord(collection, record, edited);
    if (card) await closeRefused([card]);
    toast(`${capitalized(noun)} saved`);
    then();
  });

  return {
    ...draft,
    title: `${record ? 'Edit' : 'New'} ${noun}`,
    collection,
    record,
    isDeleted: isDeleted && currentLedger().tombstones.has(recordKey(collection, record?.id ?? '')),
    isBlank: !record && !prefill,
    save,
    close,
  };
}
