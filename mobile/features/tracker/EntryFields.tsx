import { knownCategories, repeatedJobEntry } from '@tracker/core/categories';
import { KIND_LABELS } from '@tracker/core/labels';
import type { EntryKind } from '@tracker/core/records';
import { findOnShelf } from '@tracker/core/shelf';
import { nameKey } from '@tracker/core/text';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { currentLedger } from '@/store/hooks';
import { layout } from '@/styles/theme';

import { FormDate, FormNumber, FormText } from '../forms/fields';
import { setFields, type Form } from '../forms/use-form';
import type { EntryValues } from './entry-form';

interface FieldsProps {
  form: Form<EntryValues>;
}

const KINDS: Record<EntryKind, string> = { expense: KIND_LABELS.expense, income: KIND_LABELS.income };
const MOST_CATEGORIES = 8;

export function EntryFields({ form, isNew }: FieldsProps & { isNew: boolean }): ReactNode {
  const kind = useWatch({ control: form.control, name: 'kind' }) as EntryKind;
  const known = useMemo(() => knownCategories(currentLedger(), kind), [kind]);

  function changeKind(next: EntryKind): void {
    const category = form.getValues('category');
    // "Fuel" is no kind of income, but a word of the user's own stays.
    const belongsToOtherKind =
      known.includes(category) && !knownCategories(currentLedger(), next).includes(category);
    setFields(form, { kind: next, category: belongsToOtherKind ? '' : category });
  }

  return (
    <>
      <Segments label="Kind" labels={KINDS} value={kind} onChange={changeKind} />
      <FormNumber form={form} name="amount" label="Amount" next="category" autoFocus={isNew} />
      <View style={layout.tightStack}>
        <FormText
          form={form}
          name="category"
          label="Category"
          next="note"
          placeholder="Pick one, or type your own"
        />
        <CategoryChips form={form} categories={known.slice(0, MOST_CATEGORIES)} />
      </View>
      <RepeatNotice form={form} />
      <FormDate form={form} name="date" label="Date" />
      <FormText form={form} name="note" label="Note" multiline />
    </>
  );
}

function CategoryChips({ form, categories }: FieldsProps & { categories: string[] }): ReactNode {
  const typed = nameKey(useWatch({ control: form.control, name: 'category' }));
  return (
    <View style={layout.wrap}>
      {categories.map((category) => (
        <Chip
          key={category}
          label={category}
          isSelected={nameKey(category) === typed}
          onPress={() => setFields(form, { category })}
        />
      ))}
    </View>
  );
}

function RepeatNotice({ form }: FieldsProps): ReactNode {
  const money = useMoney();
  const [date, category, typed] = useWatch({ control: form.control, name: ['date', 'category', 'amount'] });
  const reading = money.readAmount(typed);
  if (!reading.ok || reading.value === null) return null;
  const ledger = currentLedger();
  const repeated = repeatedJobEntry(ledger, { date, category, amount: reading.value });
  const job = repeated?.jobId && findOnShelf(ledger.jobs, repeated.jobId);
  if (!repeated || !job) return null;
  return (
    <Notice
      signal="waiting"
      message={`The job for ${job.client} already logged ${money.format(repeated.amount)} as ${repeated.category} on this day.`}
      detail="Saving this would count it twice."
    />
  );
}
