import type { EditableOf } from '@tracker/core/records/collections';
import { countedAs, type Entry } from '@tracker/core/records/entry';
import { knownCategories, settledCategory } from '@tracker/core/reports/categories';
import type { MoneyFormat } from '@tracker/core/values/money';
import { nameKey } from '@tracker/core/values/text';
import { z } from 'zod';

import { currentLedger } from '@/store/actions';

import { textsSchema, type Texts } from '../forms/record-texts';

export type EntryValues = Texts<'entries'>;

export function entrySchema(money: MoneyFormat, saved?: Entry): z.ZodType<EditableOf<'entries'>> {
  /** A distance needs no amount. */
  function withAmount(values: EntryValues): EntryValues {
    return values.amount.trim() === '' && values.distance.trim() !== '' ? { ...values, amount: '0' } : values;
  }

  /** One that was typed in the other unit is shown rounded, and mustn't be saved so. */
  function withDistance(entry: EditableOf<'entries'>): EditableOf<'entries'> {
    const isAsSaved = saved && money.distance(saved.distance) === money.distance(entry.distance);
    return isAsSaved ? { ...entry, distance: saved.distance } : entry;
  }

  function withCategory(entry: EditableOf<'entries'>): EditableOf<'entries'> {
    const isRespelled = saved && nameKey(saved.category) === nameKey(entry.category);
    const known = knownCategories(currentLedger(), countedAs(entry).kind);
    return isRespelled ? entry : { ...entry, category: settledCategory(known, entry.category) };
  }

  return z
    .preprocess(withAmount, textsSchema('entries', money))
    .transform(withDistance)
    .transform(withCategory);
}
