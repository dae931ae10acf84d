import { AUTH_SCHEMAS } from '@tracker/core/auth-schemas';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { EmailField, NewPasswordFields, readWithConfirmation } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { FormText } from '@/features/forms/fields';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import type { ScreenProps } from '@/features/routes';
import { device } from '@/store/this-device';

export function RegisterScreen({ navigation }: ScreenProps<'register'>): ReactNode {
  const form = useTextForm({ name: '', email: '', password: '', confirmation: '' });
  const { submit, failure, isBusy } = useSubmit(
    form,
    (values) =>
      device.signIn('register', readWithConfirmation(AUTH_SCHEMAS.register, values, values.password)),
    { showsProgress: true },
  );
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
      <Notice signal="bad" message={failure} />
      <Button label="Register" busy={isBusy} onPress={submit} />
      <Button label="I have an account" kind="text" onPress={() => navigation.popTo('signIn')} />
    </AuthScreen>
  );
}
