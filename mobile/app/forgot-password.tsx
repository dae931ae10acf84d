import { AUTH_SCHEMAS } from '@tracker/core/auth-schemas';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { EmailField } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { readForm } from '@/features/forms/read-form';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import { useGoHome } from '@/features/routes';
import { device } from '@/store/this-device';

export function ForgotPasswordScreen(): ReactNode {
  const goHome = useGoHome();
  const form = useTextForm({ email: '' });
  const [isSent, setIsSent] = useState(false);
  const { submit, failure, isBusy } = useSubmit(
    form,
    async (values) => {
      setIsSent(false);
      await device.api.account('forgot-password', readForm(AUTH_SCHEMAS['forgot-password'], values));
      setIsSent(true);
    },
    { showsProgress: true },
  );
  return (
    <AuthScreen title="Forgot password" intro="We'll email you a link to set a new one.">
      <EmailField form={form} onSubmit={submit} />
      <Notice signal="bad" message={failure} />
      {isSent && (
        <Notice
          signal="good"
          message="If that email has an account, a link is on its way. It works once, for 30 minutes."
        />
      )}
      <Button label="Send reset link" busy={isBusy} onPress={submit} />
      <Button label="Back" kind="text" onPress={goHome} />
    </AuthScreen>
  );
}
