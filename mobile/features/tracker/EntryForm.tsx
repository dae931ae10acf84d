import { knownCategories, settledCategory } from '@tracker/core/categories';
import { changedFields, type BodyOf } from '@tracker/core/commands';
import type { Entry, EntryKind } from '@tracker/core/records';
import { daySchema } from '@tracker/core/schemas';
import { findOnShelf } from '@tracker/core/shelf';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { useMoney } from '@/components/money-context';
import { reportFailure, toast } from '@/components/Toast';
import { currentLedger } from '@/store/hooks';
import { save } from '@/store/save';
import { useToday } from '@/store/today';

import { EditorScreen } from '../forms/EditorScreen';
import { useEditor } from '../forms/use-editor';
import { useSubmit } from '../forms/use-form';
import { NEW, type StackRoutes } from '../routes';
import { discardRefused, refusedTyping } from '../sync/refused';
import { entryValues, readEntry } from './entry-form';
import { EntryFields } from './EntryFields';

interface EntryFormProps extends Omit<StackRoutes['entryEditor'], 'id'> {
  /** Absent for a new entry. */
  entry?: Entry;
  isDeleted: boolean;
}

export function EntryForm({ entry, isDeleted, date, fix }: EntryFormProps): ReactNode {
  const money = useMoney();
  const today = useToday();
  // On the web the date comes from the address, where anything can be typed.
  const day = daySchema.safeParse(date).data ?? today;
  const stored = useMemo(() => entryValues(entry, day, money), [entry, day, money]);
  const [prefill] = useState(() =>
    refusedTyping(fix, 'entry', entry, (typed) => entryValues(typed, day, money)),
  );
  const editor = useEditor({
    draftName: `entry/${fix ?? entry?.id ?? NEW}`,
    stored,
    prefill,
    exists: (id) => findOnShelf(currentLedger().entries, id) !== undefined,
  });

  const { submit, failure } = useSubmit(editor.form, async (values) => {
    const known = knownCategories(currentLedger(), values.kind as EntryKind);
    const body = readEntry({ ...values, category: settledCategory(known, values.category) }, money);
    if (!entry || isDeleted) await save({ type: 'entry.create', id: editor.newId.current, body });
    else if (editor.hasChanges()) {
      await save({
        type: 'entry.update',
        id: entry.id,
        body: changedFields<BodyOf<'entry.update'>>(entry, body),
      });
    }
    await discardRefused(fix);
    toast('Entry saved');
    editor.close();
  });

  async function remove({ id, category, amount }: Entry): Promise<void> {
    const message = `${category}, ${money.format(amount)}, is removed for good.`;
    if (!(await confirm({ title: 'Delete this entry?', message, confirmLabel: 'Delete' }))) return;
    await save({ type: 'entry.delete', id, body: {} });
    toast('Entry deleted');
    editor.close();
  }

  return (
    <EditorScreen
      title={entry ? 'Edit entry' : 'New entry'}
      {...{ editor, failure, isDeleted }}
      onSave={submit}
    >
      <EntryFields form={editor.form} isNew={!entry && !prefill} />
      {entry && !isDeleted && (
        <Button
          label="Delete entry"
          icon="trash-outline"
          kind="dangerOutline"
          onPress={() => reportFailure(remove(entry))}
        />
      )}
    </EditorScreen>
  );
}
