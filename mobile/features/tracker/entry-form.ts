import type { EditableOf } from '@tracker/core/records/collections';
import { countedAs, type Entry } from '@tracker/core/records/entry';
import { knownCategories, settledCategory } from '@tracker/core/reports/categories';
import { distanceUnitOf, fromMetres, toMetres } from '@tracker/core/values/distance';
import { LIMITS } from '@tracker/core/values/limits';
import type { MoneyFormat } from '@tracker/core/values/money';
import { formatCount, nameKey } from '@tracker/core/values/text';
import { withoutUnit } from '@tracker/core/values/typed-number';
import { z } from 'zod';

import { deviceLocale } from '@/services/locale';
import { currentLedger } from '@/store/actions';

import { textsOf, textsSchema, type Texts } from '../forms/record-texts';

/** Its distance is in the region's unit. */
export type EntryValues = Texts<'entries'>;

export function entryValues(entry: Partial<Entry>, money: MoneyFormat): EntryValues {
  const distance = entry.distance
    ? money.rateText(fromMetres(entry.distance, distanceUnitOf(deviceLocale())))
    : '';
  return { ...textsOf('entries', entry, money), distance };
}

export function entrySchema(money: MoneyFormat, saved?: Entry): z.ZodType<EditableOf<'entries'>> {
  const unit = distanceUnitOf(deviceLocale());
  const most = Math.floor(fromMetres(LIMITS.distance, unit));

  function withMetres(values: EntryValues, context: z.RefinementCtx): EntryValues {
    // It has two decimals and takes sums, as an amount does.
    const reading = money.readAmount(withoutUnit(values.distance.trim(), [unit]), most * 100);
    if (!reading.ok)
      context.addIssue({
        code: 'custom',
        path: ['distance'],
        message: `Enter a number of up to ${formatCount(most)}, such as ${money.rateText(12.5)}`,
      });
    const isAsSaved = saved && values.distance === entryValues(saved, money).distance;
    const metres = isAsSaved ? saved.distance : toMetres(((reading.ok && reading.value) || 0) / 100, unit);
    return { ...values, distance: String(metres), amount: values.amount.trim() || (metres > 0 ? '0' : '') };
  }

  function withCategory(entry: EditableOf<'entries'>): EditableOf<'entries'> {
    const isRespelled = saved && nameKey(saved.category) === nameKey(entry.category);
    const known = knownCategories(currentLedger(), countedAs(entry).kind);
    return isRespelled ? entry : { ...entry, category: settledCategory(known, entry.category) };
  }

  return z.preprocess(withMetres, textsSchema('entries', money)).transform(withCategory);
}
