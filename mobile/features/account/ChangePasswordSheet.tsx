import { ERROR_CODES } from '@tracker/core/api';
import { AUTH_SCHEMAS } from '@tracker/core/auth-schemas';
import { Refusal } from '@tracker/core/refusal';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/Toast';
import { device } from '@/store/this-device';

import { FormPassword } from '../forms/fields';
import { useSubmit, useTextForm } from '../forms/use-form';
import { NewPasswordFields, readWithConfirmation } from './account-fields';

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const form = useTextForm({ newPassword: '', confirmation: '', currentPassword: '' });
  const [needsCurrent, setNeedsCurrent] = useState(false);
  const { submit, failure, isBusy } = useSubmit(
    form,
    async (values) => {
      const typed = { ...values, currentPassword: needsCurrent ? values.currentPassword : undefined };
      try {
        await device.changePassword(
          readWithConfirmation(AUTH_SCHEMAS['change-password'], typed, values.newPassword),
        );
      } catch (error) {
        if (error instanceof Refusal && error.code === ERROR_CODES.reauthRequired)
          return setNeedsCurrent(true);
        throw error;
      }
      onClose();
      toast('Password changed');
    },
    { showsProgress: true },
  );
  return (
    <Sheet
      title="Change password"
      holdsTyping
      onClose={onClose}
      footer={<Button label="Save password" busy={isBusy} onPress={submit} />}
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
      <Notice signal="bad" message={failure} />
    </Sheet>
  );
}
