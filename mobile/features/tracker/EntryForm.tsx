import type { EditableOf } from '@tracker/core/records/collections';
import type { Entry } from '@tracker/core/records/entry';
import { daySchema } from '@tracker/core/records/schemas';
import { knownCategories, settledCategory } from '@tracker/core/reports/categories';
import type { MoneyFormat } from '@tracker/core/values/money';
import { useMemo, type ReactNode } from 'react';
import type { z } from 'zod';

import { useMoney } from '@/components/money-context';
import { currentLedger } from '@/store/actions';
import { currentDay } from '@/store/today';

import { DeleteButton } from '../forms/DeleteButton';
import { EditorScreen } from '../forms/EditorScreen';
import { textsOf, textsSchema } from '../forms/record-texts';
import { useEditor } from '../forms/use-editor';
import type { StackRoutes } from '../routes';
import { EntryFields, type EntryValues } from './EntryFields';

interface EntryFormProps extends Omit<StackRoutes['entryEditor'], 'id'> {
  /** Absent for a new entry. */
  entry?: Entry;
  isDeleted: boolean;
}

function entrySchema(money: MoneyFormat): z.ZodType<EditableOf<'entries'>> {
  return textsSchema('entries', money).transform((entry) => ({
    ...entry,
    category: settledCategory(knownCategories(currentLedger(), entry.kind), entry.category),
  }));
}

export function EntryForm({ entry, isDeleted, date, refusedKey }: EntryFormProps): ReactNode {
  const money = useMoney();
  // On the web the date comes from the address, where anything can be typed.
  const day = daySchema.safeParse(date).data ?? currentDay();
  const schema = useMemo(() => entrySchema(money), [money]);
  const textsFor = (source?: Entry): EntryValues =>
    textsOf('entries', source ?? { kind: 'expense', date: day }, money);
  const editor = useEditor({ type: 'entries', record: entry, isDeleted, textsFor, schema, refusedKey });

  return (
    <EditorScreen editor={editor}>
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
