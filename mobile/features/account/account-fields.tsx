import { LIMITS } from '@tracker/core/values/limits';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { z } from 'zod';

import { FormPassword, FormText } from '../forms/fields';
import type { Form, FormValues } from '../forms/use-form';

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

/** For a form whose `confirmation` has to repeat the password in `name`. Only the rest is sent. */
export function withConfirmation<Body>(schema: z.ZodObject & z.ZodType<Body>, name: string): z.ZodType<Body> {
  return schema
    .extend({ confirmation: z.string() })
    .refine((typed) => typed.confirmation === typed[name], {
      path: ['confirmation'],
      error: "The passwords don't match",
    })
    .transform(({ confirmation, ...body }) => body as Body);
}
