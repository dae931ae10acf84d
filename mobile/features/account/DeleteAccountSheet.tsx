import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { deleteAccount } from '@/store/auth-actions';

import { FormError, FormPassword } from '../forms/fields';
import { useSubmit, useTextForm } from '../forms/use-form';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const form = useTextForm(AUTH_SCHEMAS['delete-account'], { password: '' });
  const submit = useSubmit(form, async (body) => {
    await deleteAccount(body);
    toast('Account deleted');
  });
  return (
    <Sheet
      title="Delete account"
      onClose={onClose}
      footer={
        <Button label="Delete everything" kind="danger" busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <AppText>
        Every job, entry and payout is removed from the server and from this device. This can&apos;t be
        undone, so export your records first if you may need them.
      </AppText>
      <FormPassword form={form} name="password" label="Password" />
      <FormError form={form} />
    </Sheet>
  );
}
