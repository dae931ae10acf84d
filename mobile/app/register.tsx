import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmailField, NewPasswordFields, withConfirmation } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { FormError, FormText } from '@/features/forms/fields';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import type { ScreenProps } from '@/features/routes';
import { register } from '@/store/auth-actions';
import { useLastEmail } from '@/store/hooks';

const SCHEMA = withConfirmation(AUTH_SCHEMAS.register, 'password');

export function RegisterScreen({ navigation }: ScreenProps<'register'>): ReactNode {
  const form = useTextForm(SCHEMA, { name: '', email: useLastEmail(), password: '', confirmation: '' });
  const submit = useSubmit(form, register);
  return (
    <AuthScreen title="Create your account" intro="Your records then follow you to any device.">
      <FormText
        form={form}
        name="name"
        label="Name"
        next="email"
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} next="password" />
      <NewPasswordFields form={form} name="password" label="Password" onSubmit={submit} />
      <FormError form={form} />
      <Button label="Register" busy={form.formState.isSubmitting} onPress={submit} />
      <Button label="I have an account" kind="text" onPress={() => navigation.popTo('signIn')} />
    </AuthScreen>
  );
}
