import type { BodyOf } from '@tracker/core/commands';
import type { Day } from '@tracker/core/days';
import type { MoneyFormat } from '@tracker/core/money';
import type { Entry } from '@tracker/core/records';
import { BODY_SCHEMAS } from '@tracker/core/schemas';

import { readForm, required } from '../forms/read-form';

export type EntryValues = Record<'kind' | 'amount' | 'category' | 'date' | 'note', string>;

/** In the order of the form's fields. Without an entry, what a new one starts from. */
export function entryValues(entry: Entry | undefined, day: Day, money: MoneyFormat): EntryValues {
  return {
    kind: entry?.kind ?? 'expense',
    amount: entry ? money.amountText(entry.amount) : '',
    category: entry?.category ?? '',
    date: entry?.date ?? day,
    note: entry?.note ?? '',
  };
}

export function readEntry({ amount, ...plain }: EntryValues, money: MoneyFormat): BodyOf<'entry.create'> {
  return readForm(BODY_SCHEMAS['entry.create'], plain, {
    amount: required(money.readAmount(amount), 'Enter an amount'),
  });
}
