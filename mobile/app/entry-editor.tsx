import type { ReactNode } from 'react';

import { MissingRecord } from '@/features/forms/MissingRecord';
import { useEditedRecord } from '@/features/forms/use-edited-record';
import { NEW, type ScreenProps } from '@/features/routes';
import { EntryForm } from '@/features/tracker/EntryForm';

export function EntryEditorScreen({ route }: ScreenProps<'entryEditor'>): ReactNode {
  const { id, ...start } = route.params;
  const { record: entry, isDeleted } = useEditedRecord('entries', id, start.refusedKey);
  if (id !== NEW && !entry) return <MissingRecord noun="Entry" />;
  return <EntryForm {...start} entry={entry} isDeleted={isDeleted} />;
}
