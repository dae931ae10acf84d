import type { Entry } from '@tracker/core/records/entry';
import { daySchema } from '@tracker/core/records/schemas';
import { useMemo, type ReactNode } from 'react';

import { useMoney } from '@/components/money-context';
import { currentDay } from '@/store/today';

import { DeleteButton } from '../forms/DeleteButton';
import { EditorScreen } from '../forms/EditorScreen';
import { textsOf } from '../forms/record-texts';
import { useEditor } from '../forms/use-editor';
import { useStack, type StackRoutes } from '../routes';
import { entrySchema, type EntryValues } from './entry-form';
import { OtherDayNotice } from './entry-notices';
import { EntryFields } from './EntryFields';

interface EntryFormProps extends Omit<StackRoutes['entryEditor'], 'id'> {
  /** Absent for a new entry. */
  entry?: Entry;
  isDeleted: boolean;
}

export function EntryForm({ entry, isDeleted, date, refusedKey }: EntryFormProps): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const schema = useMemo(() => entrySchema(money, entry), [money, entry]);
  // On the web the date comes from the address, where anything can be typed.
  const textsFor = (source?: Entry): EntryValues =>
    textsOf(
      'entries',
      source ?? { kind: 'expense', date: daySchema.safeParse(date).data ?? currentDay() },
      money,
    );
  const editor = useEditor({
    type: 'entries',
    record: entry,
    isDeleted,
    textsFor,
    schema,
    refusedKey,
    open: (id) => navigation.navigate('entryEditor', { id }),
  });

  return (
    <EditorScreen editor={editor} footer={<OtherDayNotice form={editor.form} isNew={!entry} />}>
      <EntryFields form={editor.form} isNew={editor.isBlank} />
      {entry && !isDeleted && (
        <DeleteButton
          collection="entries"
          record={entry}
          message={`${entry.category}, ${money.format(entry.amount)}, is removed for good.`}
          onDeleted={editor.close}
        />
      )}
    </EditorScreen>
  );
}
