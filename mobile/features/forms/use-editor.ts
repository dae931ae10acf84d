import { changedFields } from '@tracker/core/commands';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { useLatest } from '@/components/use-latest';
import { afterPaint } from '@/services/idle';
import { newId } from '@/services/ids';
import { device } from '@/store/this-device';

import { useStack } from '../routes';
import type { FormValues } from './read-form';
import { setFields, useTextForm, type Form } from './use-form';

interface EditorOptions<V extends FormValues> {
  /** Editors with one name share one draft. */
  draftName: string;
  /** The record as it is stored, or a blank one. */
  stored: V;
  /** Typing to start from, unless there is a draft: a copied record, or a refused write. */
  prefill?: Partial<V>;
  /** Whether a record with this id exists. */
  exists(id: string): boolean;
}

export interface Editor<V extends FormValues> {
  form: Form<V>;
  /** The id that a new record will get. It is fixed beforehand, so that no retry can make two. */
  newId: RefObject<string>;
  isRestored: boolean;
  hasChanges(): boolean;
  /** Empties the form and drops its draft. */
  startOver(): void;
  /** Drops the draft; from then on nothing holds the user on the screen. */
  finish(): void;
  close(): void;
}

const DRAFT_DELAY_MS = 200;

/** A record's form, whose typing survives the app being closed. */
export function useEditor<V extends FormValues>({
  draftName,
  stored,
  prefill,
  exists,
}: EditorOptions<V>): Editor<V> {
  const navigation = useStack();
  const [drafts] = useState(() => device.account.drafts);
  const [draft, setDraft] = useState(() => {
    const found = drafts.get(draftName);
    // The app was closed between saving the record and dropping its draft.
    return found && exists(found.id) ? undefined : found;
  });
  const form = useTextForm(stored, (draft?.values as Partial<V> | undefined) ?? prefill);
  const [firstId] = useState(() => draft?.id ?? newId());
  const id = useRef(firstId);
  const isFinished = useRef(false);

  const typed = useLatest(
    () => (isFinished.current ? {} : changedFields(stored, form.getValues())) as FormValues,
  );
  const hasChanges = useLatest(() => Object.keys(typed()).length > 0);
  const storeDraft = useLatest(() =>
    drafts.set(draftName, hasChanges() ? { id: id.current, values: typed() } : undefined),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = form.subscribe({
      formState: { values: true },
      callback() {
        timer ??= setTimeout(() => {
          timer = undefined;
          storeDraft();
        }, DRAFT_DELAY_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [form, storeDraft]);

  function finish(): void {
    isFinished.current = true;
    storeDraft();
  }

  return {
    form,
    newId: id,
    isRestored: draft !== undefined,
    hasChanges,
    finish,
    startOver() {
      id.current = newId();
      setFields(form, stored);
      setDraft(undefined);
      storeDraft();
    },
    close() {
      finish();
      // The confirmation shows first; bringing the list up to date can wait a frame.
      void afterPaint().then(() => navigation.isFocused() && navigation.goBack());
    },
  };
}
