import { changedFields, omit, pick, type Values } from '@tracker/core/values/objects';
import { useEffect, useRef, useState } from 'react';
import type { z } from 'zod';

import { useLatest } from '@/components/use-latest';
import { newId } from '@/services/ids';
import { readDraft, storeDraft } from '@/store/actions';

import { typedFields, useTextForm, type Form, type FormValues } from './use-form';

export interface DraftForm<V extends FormValues, Output> {
  form: Form<V, Output>;
  /** The id that a new record will get. It is fixed beforehand, so that no retry can make two. */
  newId: string;
  hasStartedOver: boolean;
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
  /** The record's texts, or without one what a new one starts from now. */
  texts(): V;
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
  texts,
  record,
  prefill,
  exists,
}: DraftOptions<V, Output>): DraftForm<V, Output> {
  const [draft, setDraft] = useState(() => {
    const found = readDraft(name);
    // The app was closed between saving the record and dropping its draft.
    if (!found || exists(found.id)) return undefined;
    const changed = Object.keys(changedFields(record ?? {}, found.seen ?? {})).filter(
      (field) => field in found.values,
    );
    return { id: found.id, values: omit(found.values, changed), outdated: pick(found.values, changed) };
  });
  // Once the form shows a new record's date and terms, neither midnight nor a sync moves them.
  const [start, setStart] = useState(() => ({ id: draft?.id ?? newId(), blank: texts(), isRepeat: false }));
  const form = useTextForm(
    schema,
    record ? texts() : start.blank,
    (draft?.values as Partial<V> | undefined) ?? prefill,
  );
  const isFinished = useRef(false);

  const hasChanges = useLatest(() => !isFinished.current && Object.keys(typedFields(form)).length > 0);
  const store = useLatest(() => {
    const values = { ...(record ? typedFields(form) : form.getValues()) } as FormValues;
    storeDraft(name, hasChanges() ? { id: start.id, values, seen: record } : undefined);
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
    newId: start.id,
    hasStartedOver: start.isRepeat,
    isRestored: draft !== undefined,
    outdated: draft?.outdated,
    hasChanges,
    finish() {
      isFinished.current = true;
      store();
    },
    startOver() {
      const blank = texts();
      setStart({ id: newId(), blank, isRepeat: true });
      form.reset(blank, { keepFieldsRef: true });
      setDraft(undefined);
      store();
    },
  };
}
