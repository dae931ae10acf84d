import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { changePassword } from '@/store/auth-actions';

import { FormError, FormPassword } from '../forms/fields';
import { useSubmit, useTextForm, type FormValues } from '../forms/use-form';
import { NewPasswordFields, withConfirmation } from './account-fields';

const SCHEMA = withConfirmation(AUTH_SCHEMAS['change-password'], 'newPassword');
const WITHOUT_CURRENT = z.preprocess(({ currentPassword, ...typed }: FormValues) => typed, SCHEMA);

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const [needsCurrent, setNeedsCurrent] = useState(false);
  const form = useTextForm(needsCurrent ? SCHEMA : WITHOUT_CURRENT, {
    newPassword: '',
    confirmation: '',
    currentPassword: '',
  });
  const submit = useSubmit(form, async (body) => {
    try {
      await changePassword(body);
    } catch (error) {
      if (error instanceof Refusal && error.code === ERROR_CODES.reauthRequired) return setNeedsCurrent(true);
      throw error;
    }
    onClose();
    toast('Password changed');
  });
  return (
    <Sheet
      title="Change password"
      holdsTyping
      onClose={onClose}
      footer={<Button label="Save password" busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <AppText tone="quiet">Your other devices will have to sign in again.</AppText>
      <NewPasswordFields form={form} name="newPassword" label="New password" onSubmit={submit} />
      {needsCurrent && (
        <FormPassword
          form={form}
          name="currentPassword"
          label="Current password"
          hint="You signed in a while ago, so confirm that it's you."
          autoFocus
          onSubmitEditing={() => submit()}
        />
      )}
      <FormError form={form} />
    </Sheet>
  );
}
