import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useLedger, useWhileFocused } from '@/store/hooks';
import { findRefused } from '@/store/sync-actions';

import { NEW, useStack, type StackRoutes } from '../routes';

/** A draft's name is `job/new`, `job/copy/ID`, or `job/` and the id of a job or the key of a refused write. */
function editorOf(name: string): StackRoutes['jobEditor'] {
  const [, id = NEW, copyOf] = name.split('/');
  if (copyOf) return { id: NEW, copyOf };
  const card = findRefused(id);
  return card ? { id: card.command.id, refusedKey: card.key } : { id };
}

/** Jobs that were being typed when the app closed. */
export function JobDrafts(): ReactNode {
  const navigation = useStack();
  const { jobs } = useLedger();
  const drafts = useWhileFocused((state) => state.drafts);
  return [...drafts].flatMap(([name, draft]) => {
    const params = editorOf(name);
    const job = jobs.get(params.id) ?? draft.seen;
    if (!name.startsWith('job/') || jobs.has(draft.id) || (params.id !== NEW && !job)) return [];
    const client = draft.values.client || job?.client || 'no client yet';
    return (
      <Notice
        key={name}
        isBanner
        signal="brand"
        icon="create-outline"
        message={`${job ? 'Unsaved edit' : 'Draft'}: ${client}`}
        action={{
          label: 'Continue',
          spokenLabel: `Continue the draft for ${client}`,
          onPress: () => navigation.navigate('jobEditor', params),
        }}
      />
    );
  });
}
