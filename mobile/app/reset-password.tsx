import { ERROR_CODES } from '@tracker/core/api';
import { AUTH_SCHEMAS } from '@tracker/core/auth-schemas';
import { Refusal } from '@tracker/core/refusal';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import { NewPasswordFields, readWithConfirmation } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import { useGoHome, type ScreenProps } from '@/features/routes';
import { device } from '@/store/this-device';

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'resetPassword'>): ReactNode {
  const goHome = useGoHome();
  const token = route.params?.token;
  const form = useTextForm({ password: '', confirmation: '' });
  const [spentToken, setSpentToken] = useState<string>();
  const { submit, failure, isBusy } = useSubmit(
    form,
    async (values) => {
      const body = readWithConfirmation(
        AUTH_SCHEMAS['reset-password'],
        { ...values, token },
        values.password,
      );
      try {
        await device.api.account('reset-password', body);
      } catch (error) {
        if (error instanceof Refusal && error.code === ERROR_CODES.resetLinkInvalid)
          return setSpentToken(token);
        throw error;
      }
      toast('Password changed');
      goHome();
      // If this device was signed in to that account, it finds out now and returns to Sign In.
      await device.sync();
    },
    { showsProgress: true },
  );

  if (!token || token === spentToken) {
    return (
      <AuthScreen
        title="This link no longer works"
        intro="It was used already, or it is more than 30 minutes old."
      >
        <Button label="Get a new link" onPress={() => navigation.replace('forgotPassword')} />
        <Button label="Back" kind="text" onPress={goHome} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title="Reset password" intro="Every device will have to sign in again.">
      <NewPasswordFields form={form} name="password" label="New password" onSubmit={submit} />
      <Notice signal="bad" message={failure} />
      <Button label="Save password" busy={isBusy} onPress={submit} />
      <Button label="Back" kind="text" onPress={goHome} />
    </AuthScreen>
  );
}
