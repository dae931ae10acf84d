import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import { RESET_MAIL_NOTICE } from '@tracker/core/api/protocol';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { EmailField } from '@/features/account/account-fields';
import { AuthScreen } from '@/features/account/AuthScreen';
import { FormError } from '@/features/forms/fields';
import { useSubmit, useTextForm } from '@/features/forms/use-form';
import { useGoHome } from '@/features/routes';
import { requestResetLink } from '@/store/auth-actions';

export function ForgotPasswordScreen(): ReactNode {
  const goHome = useGoHome();
  const form = useTextForm(AUTH_SCHEMAS['forgot-password'], { email: '' });
  const [isSent, setIsSent] = useState(false);
  const submit = useSubmit(form, async (body) => {
    setIsSent(false);
    await requestResetLink(body);
    setIsSent(true);
  });
  return (
    <AuthScreen title="Forgot password" intro="We'll email you a link to set a new one.">
      <EmailField form={form} onSubmit={submit} />
      <FormError form={form} />
      {isSent && <Notice signal="good" message={RESET_MAIL_NOTICE} />}
      <Button label="Send reset link" busy={form.formState.isSubmitting} onPress={submit} />
      <Button label="Back" kind="text" onPress={goHome} />
    </AuthScreen>
  );
}
