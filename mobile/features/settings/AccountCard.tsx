import { counted } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { countUnsynced, isInTouch, syncNow } from '@/store/actions';
import { signOut } from '@/store/auth-actions';

import { ChangePasswordSheet } from '../account/ChangePasswordSheet';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';

// A write made a moment ago is usually on its way; it isn't worth a warning, or a long wait.
const LAST_SYNC_MS = 1_500;

const OUT_OF_TOUCH = {
  title: 'Sign out while offline?',
  message:
    "Signing out deletes this device's copy. If the server has lost anything, that may be the last one.",
};

async function confirmSignOut(): Promise<void> {
  await Promise.race([syncNow(), new Promise((done) => setTimeout(done, LAST_SYNC_MS))]);
  const unsynced = countUnsynced();
  const losing = {
    title: 'Sign out and lose changes?',
    message: `The server doesn't have ${counted(unsynced, 'change')} from this device. Signing out deletes what isn't synced.`,
  };
  const question = unsynced > 0 ? losing : !isInTouch() && OUT_OF_TOUCH;
  if (!question || (await confirm({ ...question, confirmLabel: 'Sign out anyway' }))) await signOut();
}

export function AccountCard({ email }: { email: string }): ReactNode {
  const [sheet, setSheet] = useState<'password' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Card title="Account" description={email}>
      <Button label="Change password" kind="outline" onPress={() => setSheet('password')} />
      <Button label="Sign out" kind="outline" onPress={() => reportFailure(confirmSignOut())} />
      <Button label="Delete account" kind="dangerOutline" onPress={() => setSheet('delete')} />
      {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Card>
  );
}
