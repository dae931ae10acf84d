import { ENTRY_FIELDS, KIND_LABELS, type EntryKind } from '@tracker/core/records/entry';
import { knownCategories } from '@tracker/core/reports/categories';
import { nameKey } from '@tracker/core/values/text';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useMoney } from '@/components/money-context';
import { Segments } from '@/components/Segments';
import { currentLedger } from '@/store/actions';
import { layout } from '@/styles/theme';

import { FormDate, FormNumber, FormText } from '../forms/fields';
import { setFields, type Form } from '../forms/use-form';
import type { EntryValues } from './entry-form';
import { KindHint, RepeatNotice } from './entry-notices';

interface FieldsProps {
  form: Form<EntryValues>;
}

const KINDS = {
  expense: KIND_LABELS.expense,
  income: KIND_LABELS.income,
  refund: ENTRY_FIELDS.isRefund.label,
};
const MOST_CATEGORIES = 8;

export function EntryFields({ form, isNew }: FieldsProps & { isNew: boolean }): ReactNode {
  const money = useMoney();
  const [stored, isRefund] = useWatch({ control: form.control, name: ['kind', 'isRefund'] });
  const kind = isRefund ? 'expense' : (stored as EntryKind);
  const known = useMemo(() => knownCategories(currentLedger(), kind), [kind]);
  // Parts are what is most often taken back.
  const offered = isRefund ? [...new Set(['Materials', ...known])] : known;

  function changeKind(next: keyof typeof KINDS): void {
    setFields(form, next === 'refund' ? { kind: 'income', isRefund: 'true' } : { kind: next, isRefund: '' });
  }

  return (
    <>
      <Segments
        label={ENTRY_FIELDS.kind.label}
        labels={KINDS}
        value={isRefund ? 'refund' : kind}
        onChange={changeKind}
      />
      <FormNumber
        form={form}
        of="entries"
        name="amount"
        next="category"
        autoFocus={isNew}
        hint={isRefund ? "Comes off its category's expense. It isn't income." : undefined}
      />
      <View style={layout.tightStack}>
        <FormText
          form={form}
          of="entries"
          name="category"
          next="note"
          placeholder="Pick one, or type your own"
        />
        <CategoryChips form={form} categories={offered.slice(0, MOST_CATEGORIES)} />
      </View>
      <KindHint form={form} kind={kind} />
      <RepeatNotice form={form} />
      <FormDate form={form} of="entries" name="date" />
      <FormText
        form={form}
        name="distance"
        label={`Distance (${money.distanceUnit})`}
        placeholder="Optional"
        inputMode="decimal"
      />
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
