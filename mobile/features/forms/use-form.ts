import { zodResolver } from '@hookform/resolvers/zod';
import { changedFields, keysOf, pick } from '@tracker/core/values/objects';
import { Refusal } from '@tracker/core/values/refusal';
import isEqual from 'fast-deep-equal';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type Path, type PathValue, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';

import { messageOf } from '@/components/errors';
import { useLatest } from '@/components/use-latest';

/** Every value of a form is the text that the user sees or picked. */
export type FormValues = Record<string, string>;

/** `Output` is what its schema makes of the texts. */
export type Form<V extends FormValues, Output = unknown> = UseFormReturn<V, unknown, Output>;

// Saving on the device is over before the second half of a double tap lands.
const DOUBLE_TAP_MS = 400;

/** As if the user had typed them. */
export function setFields<V extends FormValues>(form: Form<V>, values: Partial<V>): void {
  for (const [name, value] of Object.entries(values) as [Path<V>, PathValue<V, Path<V>>][]) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
  }
}

/** The fields that differ from what is stored. */
export function typedFields<V extends FormValues>(form: Form<V>): Partial<V> {
  const values = form.getValues();
  return pick(
    values,
    keysOf(values).filter((name) => form.getFieldState(name as Path<V>).isDirty),
  ) as Partial<V>;
}

/** A form over stored values. When those change, fields that the user hasn't touched follow them. */
export function useTextForm<V extends FormValues, Output>(
  schema: z.ZodType<Output>,
  stored: V,
  typed?: Partial<V>,
): Form<V, Output> {
  const form = useForm<V, unknown, Output>({
    resolver: zodResolver(schema as z.ZodType<Output, V>),
    // With the typing, or a watcher that subscribes after the effect below would never see it.
    defaultValues: { ...stored, ...typed } as DefaultValues<V>,
  });
  const [untyped] = useState(typed && stored);
  useLayoutEffect(() => {
    if (!untyped) return;
    const shown = changedFields(untyped, form.getValues());
    form.reset(untyped, { keepFieldsRef: true });
    setFields(form, shown);
  }, [form, untyped]);
  // The `values` option does this too, but also renders every field a second time on opening.
  const followed = useRef(stored);
  useEffect(() => {
    if (isEqual(stored, followed.current)) return;
    followed.current = stored;
    form.reset(stored, {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
      keepFieldsRef: true,
    });
  }, [form, stored]);
  return form;
}

/** Puts a refusal beside the fields that it names, or else where FormError shows it. */
function showError<V extends FormValues>(form: Form<V>, error: unknown): void {
  const fields = (error instanceof Refusal && error.fields) || {};
  const shown = Object.entries(fields).filter(([name]) => name in form.getValues());
  shown.forEach(([name, message], index) =>
    form.setError(name as Path<V>, { message }, { shouldFocus: index === 0 }),
  );
  if (shown.length === 0) form.setError('root', { message: messageOf(error) });
  announce(shown[0]?.[1] ?? messageOf(error));
}

/** A phone's screen reader says nothing when an alert appears. */
function announce(complaint: unknown): void {
  AccessibilityInfo.announceForAccessibility(String(complaint));
}

/** Gives the function that checks the form and runs `action`, once however fast it is tapped. */
export function useSubmit<V extends FormValues, Output, Args extends unknown[] = []>(
  form: Form<V, Output>,
  action: (output: Output, ...args: Args) => Promise<void>,
): (...args: Args) => void {
  const isRunning = useRef(false);
  // The form as the last success left it. With nothing typed since, another tap is a double tap.
  const justSubmitted = useRef<V>(undefined);

  async function run(output: Output, args: Args): Promise<void> {
    await action(output, ...args);
    justSubmitted.current = { ...form.getValues() };
    setTimeout(() => (justSubmitted.current = undefined), DOUBLE_TAP_MS);
  }

  return useLatest((...args: Args): void => {
    if (isRunning.current || isEqual(form.getValues(), justSubmitted.current)) return;
    isRunning.current = true;
    const submit = form.handleSubmit(
      (output) => run(output, args).catch((error: unknown) => showError(form, error)),
      (errors) => announce(Object.values(errors)[0]?.message),
    );
    void submit().finally(() => (isRunning.current = false));
  });
}
