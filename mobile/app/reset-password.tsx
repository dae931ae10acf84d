import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { toast } from '@/components/toast-messages';
import { NewPasswordFields, withConfirmation } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { FormError } from '@/features/forms/fields';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import { useGoHome, type ScreenProps } from '@/features/routes';
import { syncNow } from '@/store/actions';
import { ownerOfResetLink, resetPassword } from '@/store/auth-actions';

const SCHEMA = withConfirmation(AUTH_SCHEMAS['reset-password'].omit({ token: true }), 'password');

function isSpent(error: unknown): boolean {
  return error instanceof Refusal && error.code === ERROR_CODES.resetLinkInvalid;
}

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'resetPassword'>): ReactNode {
  const goHome = useGoHome();
  const token = route.params?.token ?? '';
  const form = useTextForm(SCHEMA, { password: '', confirmation: '' });
  const [spentToken, setSpentToken] = useState<string>();
  const [owner, setOwner] = useState<{ token: string; email?: string }>();
  useEffect(() => {
    if (!token) return;
    // With no answer, Save finds out.
    ownerOfResetLink(token).then(
      (email) => setOwner({ token, email }),
      (error: unknown) => isSpent(error) && setSpentToken(token),
    );
  }, [token]);
  const submit = useSubmit(form, async ({ password }) => {
    try {
      await resetPassword({ token, password });
    } catch (error) {
      if (isSpent(error)) return setSpentToken(token);
      throw error;
    }
    toast('Password changed');
    goHome();
    // If this device was signed in to that account, it finds out now and returns to Sign In.
    await syncNow();
  });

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
    <AuthScreen
      title="Reset password"
      intro={`${owner?.token === token ? `For ${owner.email}. ` : ''}Every device will have to sign in again.`}
    >
      <NewPasswordFields form={form} name="password" label="New password" onSubmit={submit} />
      <FormError form={form} />
      <Button label="Save password" busy={form.formState.isSubmitting} onPress={submit} />
      <Button label="Back" kind="text" onPress={goHome} />
    </AuthScreen>
  );
}
