import { changedFields, omit, pick, type Values } from '@tracker/core/values/objects';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { z } from 'zod';

import { useLatest } from '@/components/use-latest';
import { newId } from '@/services/ids';
import { readDraft, storeDraft } from '@/store/actions';

import { typedFields, useTextForm, type Form, type FormValues } from './use-form';

export interface DraftForm<V extends FormValues, Output> {
  form: Form<V, Output>;
  /** The id that a new record will get. It is fixed beforehand, so that no retry can make two. */
  newId: RefObject<string>;
  isRestored: boolean;
  /** The draft's typing that is left out, because those fields have been saved with other values since. */
  outdated?: FormValues;
  hasChanges(): boolean;
  /** Empties the form and drops its draft. */
  startOver(): void;
  /** Drops the draft; from then on nothing holds the user on the screen. */
  finish(): void;
}

interface DraftOptions<V extends FormValues, Output> {
  /** Forms with one name share one draft. */
  name: string;
  schema: z.ZodType<Output>;
  stored: V;
  /** The saved record that `stored` shows. */
  record?: Values;
  /** Typing to start from, unless there is a draft. */
  prefill?: Partial<V>;
  /** Whether a record with this id exists. */
  exists(id: string): boolean;
}

const DRAFT_DELAY_MS = 200;

/** A form whose typing survives the app being closed. */
export function useDraftForm<V extends FormValues, Output>({
  name,
  schema,
  stored,
  record,
  prefill,
  exists,
}: DraftOptions<V, Output>): DraftForm<V, Output> {
  const [draft, setDraft] = useState(() => {
    const found = readDraft(name);
    // The app was closed between saving the record and dropping its draft.
    if (!found || exists(found.id)) return undefined;
    const changed = Object.keys(changedFields(record ?? {}, found.seen ?? {}));
    return { id: found.id, values: omit(found.values, changed), outdated: pick(found.values, changed) };
  });
  const form = useTextForm(schema, stored, (draft?.values as Partial<V> | undefined) ?? prefill);
  const [firstId] = useState(() => draft?.id ?? newId());
  const id = useRef(firstId);
  const isFinished = useRef(false);

  const hasChanges = useLatest(() => !isFinished.current && Object.keys(typedFields(form)).length > 0);
  const store = useLatest(() => {
    const values = typedFields(form) as FormValues;
    const seen = record && pick(record, Object.keys(values));
    storeDraft(name, hasChanges() ? { id: id.current, values, seen } : undefined);
  });
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = form.subscribe({
      formState: { values: true, dirtyFields: true },
      callback() {
        timer ??= setTimeout(() => {
          timer = undefined;
          store();
        }, DRAFT_DELAY_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [form, store]);

  return {
    form,
    newId: id,
    isRestored: draft !== undefined,
    outdated: draft?.outdated,
    hasChanges,
    finish() {
      isFinished.current = true;
      store();
    },
    startOver() {
      id.current = newId();
      form.reset(stored, { keepFieldsRef: true });
      setDraft(undefined);
      store();
    },
  };
}
