import { AUTH_SCHEMAS } from '@tracker/core/auth-schemas';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { EmailField } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { FormPassword } from '@/features/forms/fields';
import { readForm } from '@/features/forms/read-form';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import type { ScreenProps } from '@/features/routes';
import { useDevice } from '@/store/hooks';
import { device } from '@/store/this-device';

export function SignInScreen({ navigation }: ScreenProps<'signIn'>): ReactNode {
  const expiredEmail = useDevice((state) => state.expiredEmail);
  const form = useTextForm({ email: expiredEmail ?? '', password: '' });
  const { submit, failure, isBusy } = useSubmit(
    form,
    (values) => device.signIn('login', readForm(AUTH_SCHEMAS.login, values)),
    { showsProgress: true },
  );
  return (
    <AuthScreen title="Sign in" intro="Know to the cent what you're owed.">
      {expiredEmail && (
        <Notice
          signal="brand"
          message="You were signed out. Changes that hadn't synced are kept until you sign in again."
        />
      )}
      <EmailField form={form} next="password" />
      <FormPassword
        form={form}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Notice signal="bad" message={failure} />
      <Button label="Sign in" busy={isBusy} onPress={submit} />
      <Button label="Register" kind="outline" onPress={() => navigation.navigate('register')} />
      <Button label="Forgot password?" kind="text" onPress={() => navigation.navigate('forgotPassword')} />
    </AuthScreen>
  );
}
