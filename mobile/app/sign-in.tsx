import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmailField } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { HeldWork } from '@/features/account/HeldWork';
import { FormError, FormPassword } from '@/features/forms/fields';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import type { ScreenProps } from '@/features/routes';
import { signIn } from '@/store/auth-actions';
import { useLastEmail } from '@/store/hooks';

export function SignInScreen({ navigation }: ScreenProps<'signIn'>): ReactNode {
  const form = useTextForm(AUTH_SCHEMAS.login, { email: useLastEmail(), password: '' });
  const submit = useSubmit(form, signIn);
  return (
    <AuthScreen title="Sign in" intro="Know to the cent what you're owed.">
      <HeldWork />
      <EmailField form={form} next="password" />
      <FormPassword
        form={form}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <FormError form={form} />
      <Button label="Sign in" busy={form.formState.isSubmitting} onPress={submit} />
      <Button label="Register" kind="outline" onPress={() => navigation.navigate('register')} />
      <Button label="Forgot password?" kind="text" onPress={() => navigation.navigate('forgotPassword')} />
    </AuthScreen>
  );
}
