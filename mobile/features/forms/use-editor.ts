import {
  definitionOf,
  idOf,
  type EditableOf,
  type RecordOf,
  type RecordType,
} from '@tracker/core/records/collections';
import { recordKey } from '@tracker/core/records/history';
import { findRecord } from '@tracker/core/rules/context';
import { review } from '@tracker/core/sync/review';
import type { Values } from '@tracker/core/values/objects';
import { capitalized } from '@tracker/core/values/text';
import { useState } from 'react';
import type { z } from 'zod';

import { showMessage } from '@/components/toast-messages';
import { afterPaint } from '@/services/idle';
import { currentLedger } from '@/store/actions';
import { createRecord, updateRecord } from '@/store/record-actions';
import { closeRefused, findRefused } from '@/store/sync-actions';

import { NEW, useStack } from '../routes';
import { useDraftForm, type DraftForm } from './use-draft-form';
import { useSubmit, type FormValues } from './use-form';

interface EditorOptions<T extends RecordType, V extends FormValues> {
  type: T;
  /** In place of the type's own. */
  noun?: string;
  /** Absent for a new one. If it was deleted elsewhere, as it was last seen. */
  record?: RecordOf[T];
  isDeleted?: boolean;
  /** Without a record, what a new one starts from. */
  textsFor(record?: RecordOf[T]): V;
  schema: z.ZodType<Partial<EditableOf<T>>>;
  /** The refused write whose typing to start from. */
  refusedKey?: string;
  /** For a new record that starts from another, which gives it a draft of its own. */
  origin?: { name: string; texts?: Partial<V> };
  /** Offered once it is saved, since its list may not have it in view. */
  open?(id: string): void;
  /** A last question for the user. */
  mayBeSaved?(edited: Partial<EditableOf<T>>): Promise<boolean>;
}

export interface Editor<V extends FormValues> extends DraftForm<V, unknown> {
  title: string;
  type: RecordType;
  record?: Values;
  isDeleted: boolean;
  /** It started with nothing filled in. */
  isBlank: boolean;
  /** `then` runs in place of closing. */
  save(then?: () => void): void;
  close(): void;
}

export function draftName(type: RecordType, suffix: string): string {
  return `${definitionOf(type).name}/${suffix}`;
}

/** A record's own screen: what it starts from, and how it saves and closes. */
export function useEditor<T extends RecordType, V extends FormValues>(
  options: EditorOptions<T, V>,
): Editor<V> {
  const { type, record, isDeleted = false, textsFor, schema, refusedKey, origin } = options;
  const { noun = definitionOf(type).noun } = options;
  const navigation = useStack();
  const [card] = useState(() => findRefused(refusedKey));
  const [prefill] = useState(() => {
    const typed = card && review(card, currentLedger()).commands[0]?.body;
    return typed && record ? textsFor({ ...record, ...typed }) : origin?.texts;
  });
  const draft = useDraftForm({
    name: draftName(type, origin?.name ?? refusedKey ?? (record ? idOf(record) : NEW)),
    schema,
    texts: () => textsFor(record),
    record,
    prefill,
    exists: (id) => type !== 'profile' && findRecord(currentLedger(), type, id) !== undefined,
  });

  function close(): void {
    draft.finish();
    // The confirmation shows first; bringing the list up to date can wait a frame.
    void afterPaint().then(() => navigation.isFocused() && navigation.goBack());
  }

  const save = useSubmit(draft.form, async (edited, then: () => void = close) => {
    if (options.mayBeSaved && !(await options.mayBeSaved(edited))) return;
    const id = record ? idOf(record) : draft.newId;
    if (!record || isDeleted) await createRecord(type, id, edited);
    else if (draft.hasChanges()) await updateRecord(type, record, edited);
    if (card) await closeRefused([card]);
    const { open } = options;
    showMessage({
      text: `${capitalized(noun)} saved`,
      view: open && then === close ? () => open(id) : undefined,
    });
    then();
  });

  return {
    ...draft,
    title: `${record ? 'Edit' : 'New'} ${noun}`,
    type,
    record,
    isDeleted: isDeleted && !!record && currentLedger().tombstones.has(recordKey(type, idOf(record))),
    isBlank: !record && (!prefill || draft.hasStartedOver),
    save,
    close,
  };
}
