import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import { invalid } from '@tracker/core/values/refusal';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { changeEmail } from '@/store/auth-actions';

import { FormError, FormPassword } from '../forms/fields';
import { useSubmit, useTextForm } from '../forms/use-form';
import { EmailField } from './account-fields';

export function ChangeEmailSheet({ email, onClose }: { email: string; onClose(): void }): ReactNode {
  const form = useTextForm(AUTH_SCHEMAS['change-email'], { email, password: '' });
  const submit = useSubmit(form, async (body) => {
    if (body.email === email) throw invalid({ email: 'That is already your email' });
    await changeEmail(body);
    onClose();
    toast('Email changed');
  });
  return (
    <Sheet
      title="Change email"
      holdsTyping
      onClose={onClose}
      footer={<Button label="Save email" busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <AppText tone="quiet">Your other devices will have to sign in again.</AppText>
      <EmailField form={form} next="password" />
      <FormPassword form={form} name="password" label="Password" onSubmitEditing={() => submit()} />
      <FormError form={form} />
    </Sheet>
  );
}
