import { Refusal } from '@tracker/core/refusal';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type Path, type PathValue, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { messageOf } from '@/components/Toast';
import { useLatest } from '@/components/use-latest';

import type { FormValues } from './read-form';

export type Form<V extends FormValues> = UseFormReturn<V>;

export interface Submission<Args extends unknown[]> {
  submit(...args: Args): void;
  /** What went wrong, unless it is shown beside a field. */
  failure: string | null;
  isBusy: boolean;
}

// Saving on the device is over before the second half of a double tap lands.
const DOUBLE_TAP_MS = 400;

export function setFields<V extends FormValues>(form: Form<V>, values: Partial<V>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as Path<V>, value as PathValue<V, Path<V>>);
    if (form.getFieldState(name as Path<V>).invalid) form.clearErrors(name as Path<V>);
  }
}

/** A form over stored values. When those change, fields that the user hasn't touched follow them. */
export function useTextForm<V extends FormValues>(stored: V, typed: Partial<V> = {}): Form<V> {
  const form = useForm<V>({ defaultValues: { ...stored, ...typed } as DefaultValues<V> });
  const previous = useRef(stored);
  useEffect(() => {
    const current = form.getValues();
    const followed = Object.entries(stored).filter(
      ([name, value]) => value !== current[name] && current[name] === previous.current[name],
    );
    previous.current = stored;
    setFields(form, Object.fromEntries(followed) as Partial<V>);
  }, [form, stored]);
  return form;
}

/** Runs `action` once however fast it is tapped, and puts each complaint beside its field. */
export function useSubmit<V extends FormValues, Args extends unknown[] = []>(
  form: Form<V>,
  action: (values: V, ...args: Args) => Promise<void>,
  { showsProgress = false } = {},
): Submission<Args> {
  const [failure, setFailure] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  // The form as the last success left it. With nothing typed since, another tap is a double tap.
  const justSubmitted = useRef<string>(undefined);

  function explain(error: unknown): void {
    const fields = (error instanceof Refusal && error.fields) || {};
    // The form's values are declared in the order of its fields.
    const names = Object.keys(form.getValues()).filter((name) => name in fields);
    names.forEach((name, index) =>
      form.setError(name as Path<V>, { message: fields[name] }, { shouldFocus: index === 0 }),
    );
    setFailure(names.length > 0 ? null : messageOf(error));
    // A phone's screen reader says nothing when an alert appears.
    AccessibilityInfo.announceForAccessibility(fields[names[0] ?? ''] ?? messageOf(error));
  }

  const submit = useLatest((...args: Args): void => {
    const values = form.getValues();
    if (isRunning.current || JSON.stringify(values) === justSubmitted.current) return;
    isRunning.current = true;
    if (Object.keys(values).some((name) => form.getFieldState(name as Path<V>).invalid)) form.clearErrors();
    if (showsProgress) setIsBusy(true);
    if (failure) setFailure(null);
    void (async () => {
      try {
        await action(values, ...args);
        justSubmitted.current = JSON.stringify(form.getValues());
        setTimeout(() => (justSubmitted.current = undefined), DOUBLE_TAP_MS);
      } catch (error) {
        explain(error);
      }
      isRunning.current = false;
      if (showsProgress) setIsBusy(false);
    })();
  });
  return { submit, failure, isBusy };
}
