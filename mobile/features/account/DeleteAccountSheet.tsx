import { AUTH_SCHEMAS } from '@tracker/core/auth-schemas';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/Toast';
import { device } from '@/store/this-device';

import { FormPassword } from '../forms/fields';
import { readForm } from '../forms/read-form';
import { useSubmit, useTextForm } from '../forms/use-form';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const form = useTextForm({ password: '' });
  const { submit, failure, isBusy } = useSubmit(
    form,
    async (values) => {
      await device.deleteAccount(readForm(AUTH_SCHEMAS['delete-account'], values));
      toast('Account deleted');
    },
    { showsProgress: true },
  );
  return (
    <Sheet
      title="Delete account"
      onClose={onClose}
      footer={<Button label="Delete everything" kind="danger" busy={isBusy} onPress={submit} />}
    >
      <AppText>
        Every job, entry and payout is removed from the server and from this device. This can&apos;t be
        undone, so export your records first if you may need them.
      </AppText>
      <FormPassword form={form} name="password" label="Password" />
      <Notice signal="bad" message={failure} />
    </Sheet>
  );
}
