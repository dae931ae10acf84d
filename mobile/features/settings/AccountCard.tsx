import { counted } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { LinkRow } from '@/components/LinkRow';
import { countDrafts, countUnsynced, isInTouch, syncNow } from '@/store/actions';
import { signOut } from '@/store/auth-actions';

import { ChangeEmailSheet } from '../account/ChangeEmailSheet';
import { ChangePasswordSheet } from '../account/ChangePasswordSheet';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';

// A write made a moment ago is usually on its way; it isn't worth a warning, or a long wait.
const LAST_SYNC_MS = 1_500;

function signOutQuestion(): { title: string; message: string } | undefined {
  const [unsynced, drafts] = [countUnsynced(), countDrafts()];
  const risks = [
    unsynced > 0 &&
      `The server doesn't have ${counted(unsynced, 'change')} from this device. Signing out deletes what isn't synced.`,
    drafts > 0 && `You have ${counted(drafts, 'half-typed form')}, which signing out deletes.`,
    !isInTouch() &&
      "This device's copy is deleted, and signing in again needs a connection. If the server has lost anything, this copy may be the last.",
  ].filter(Boolean);
  const title = unsynced + drafts > 0 ? 'Sign out and lose changes?' : 'Sign out while offline?';
  return risks.length > 0 ? { title, message: risks.join(' ') } : undefined;
}

async function confirmSignOut(): Promise<void> {
  await Promise.race([syncNow(), new Promise((done) => setTimeout(done, LAST_SYNC_MS))]);
  const question = signOutQuestion();
  if (!question || (await confirm({ ...question, confirmLabel: 'Sign out anyway' }))) await signOut();
}

export function AccountCard({ email }: { email: string }): ReactNode {
  const [sheet, setSheet] = useState<'email' | 'password' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Card title="Account">
      <LinkRow title="Change email" detail={email} onPress={() => setSheet('email')} />
      <LinkRow title="Change password" onPress={() => setSheet('password')} />
      <Button label="Sign out" kind="outline" onPress={() => reportFailure(confirmSignOut())} />
      <Button label="Delete account" kind="dangerOutline" onPress={() => setSheet('delete')} />
      {sheet === 'email' && <ChangeEmailSheet email={email} onClose={close} />}
      {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Card>
  );
}
