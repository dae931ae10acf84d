import { ENTRY_FIELDS, KIND_LABELS, type EntryKind } from '@tracker/core/records/entry';
import { knownCategories, repeatedJobEntry } from '@tracker/core/reports/categories';
import { nameKey } from '@tracker/core/values/text';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { currentLedger } from '@/store/actions';
import { layout } from '@/styles/theme';

import { FormDate, FormNumber, FormText } from '../forms/fields';
import type { Texts } from '../forms/record-texts';
import { setFields, type Form } from '../forms/use-form';

export type EntryValues = Texts<'entries'>;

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
      <Segments label={ENTRY_FIELDS.kind.label} labels={KINDS} value={kind} onChange={changeKind} />
      <FormNumber form={form} of="entries" name="amount" next="category" autoFocus={isNew} />
      <View style={layout.tightStack}>
        <FormText
          form={form}
          of="entries"
          name="category"
          next="note"
          placeholder="Pick one, or type your own"
        />
        <CategoryChips form={form} categories={known.slice(0, MOST_CATEGORIES)} />
      </View>
      <RepeatNotice form={form} />
      <FormDate form={form} of="entries" name="date" />
      <FormText form={form} of="entries" name="note" multiline />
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
  const job = repeated?.jobId && ledger.jobs.get(repeated.jobId);
  if (!repeated || !job) return null;
  return (
    <Notice
      signal="waiting"
      message={`The job for ${job.client} already logged ${money.format(repeated.amount)} as ${repeated.category} on this day.`}
      detail="Saving this would count it twice."
    />
  );
}
