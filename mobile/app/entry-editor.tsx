import type { ReactNode } from 'react';

import { MissingRecord } from '@/features/forms/MissingRecord';
import { useLastSeen } from '@/features/forms/use-last-seen';
import { NEW, type ScreenProps } from '@/features/routes';
import { EntryForm } from '@/features/tracker/EntryForm';
import { useWhileFocused } from '@/store/hooks';

export function EntryEditorScreen({ route }: ScreenProps<'entryEditor'>): ReactNode {
  const { id, ...start } = route.params;
  const stored = useWhileFocused((state) => state.ledger.entries.get(id));
  const entry = useLastSeen(stored);
  if (id !== NEW && !entry) return <MissingRecord noun="Entry" />;
  return <EntryForm {...start} entry={entry} isDeleted={entry !== stored} />;
}
