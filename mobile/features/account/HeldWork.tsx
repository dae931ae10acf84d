import type { ReactNode } from 'react';

import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { Notice } from '@/components/Notice';
import { removeCopy } from '@/store/auth-actions';
import type { Copy } from '@/store/copies';
import { useAppState } from '@/store/hooks';

async function remove({ folder, email }: Copy): Promise<void> {
  const question = {
    title: 'Remove from this device?',
    message: `Whatever the server doesn't have of the work for ${email} is lost for good.`,
    confirmLabel: 'Remove',
  };
  if (await confirm(question)) await removeCopy(folder);
}

/** Why the user is signed out, and whose work is waiting on this device. */
export function HeldWork(): ReactNode {
  const ended = useAppState((state) => state.endedSignIn);
  const copies = useAppState((state) => state.copies);
  return (
    <>
      {ended?.reason === 'account_deleted' ? (
        <Notice
          signal="waiting"
          message={`The account ${ended.email} was deleted, so its records were removed from this device too.`}
        />
      ) : (
        ended && <Notice signal="brand" message="You were signed out." />
      )}
      {copies.map((copy) => (
        <Notice
          key={copy.folder}
          signal="brand"
          icon="save-outline"
          message={`This device holds work for ${copy.email}.`}
          detail="Sign in with that email to get it back. If the server has lost the account, register with it again."
          action={{
            label: 'Remove',
            spokenLabel: `Remove the work for ${copy.email}`,
            onPress: () => reportFailure(remove(copy)),
          }}
        />
      ))}
    </>
  );
}
