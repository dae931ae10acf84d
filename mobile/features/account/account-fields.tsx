import { LIMITS } from '@tracker/core/limits';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { z } from 'zod';

import { FormPassword, FormText } from '../forms/fields';
import { readForm, type FormValues } from '../forms/read-form';
import type { Form } from '../forms/use-form';

interface AccountFieldProps<V extends FormValues> {
  form: Form<V>;
  next?: Path<V>;
  onSubmit?(): void;
}

export function EmailField<V extends { email: string }>({
  form,
  next,
  onSubmit,
}: AccountFieldProps<V>): ReactNode {
  return (
    <FormText
      {...{ form, next }}
      {...(onSubmit && { onSubmitEditing: () => onSubmit() })}
      name={'email' as Path<V>}
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function NewPasswordFields<V extends { confirmation: string }>({
  form,
  name,
  label,
  onSubmit,
}: AccountFieldProps<V> & { name: Path<V>; label: string }): ReactNode {
  const confirmation = 'confirmation' as Path<V>;
  return (
    <>
      <FormPassword
        {...{ form, name, label }}
        isNew
        next={confirmation}
        hint={`At least ${LIMITS.passwordMin} characters.`}
      />
      <FormPassword
        form={form}
        name={confirmation}
        label="Confirm password"
        isNew
        onSubmitEditing={() => onSubmit?.()}
      />
    </>
  );
}

/** Reads a form whose `confirmation` has to repeat the password; only the rest is sent. */
export function readWithConfirmation<T>(
  schema: z.ZodType<T>,
  { confirmation, ...fields }: Record<string, string | undefined>,
  password: string,
): T {
  const mismatch = { ok: false, message: "The passwords don't match" } as const;
  return readForm(schema, fields, confirmation === password ? {} : { confirmation: mismatch });
}
