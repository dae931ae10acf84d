/** Turns a record into the texts of its form, and reads them back, by the kind of each field. */
import {
  definitionOf,
  fieldOf,
  type EditableOf,
  type RecordOf,
  type RecordType,
} from '@tracker/core/records/collections';
import { editableNames, type Field, type Fields } from '@tracker/core/records/fields';
import { inputSchema } from '@tracker/core/records/schemas';
import { fromMetres, toMetres } from '@tracker/core/values/distance';
import type { MoneyFormat } from '@tracker/core/values/money';
import { fromKeys, type Values } from '@tracker/core/values/objects';
import { formatCount } from '@tracker/core/values/text';
import { withoutUnit, type Reading } from '@tracker/core/values/typed-number';
import { z } from 'zod';

import type { FormValues } from './use-form';

export type FieldName<T extends RecordType> = keyof EditableOf<T> & string;
export type Texts<T extends RecordType> = Record<FieldName<T>, string>;

/** A group's or a list's text is the JSON of its parts' texts. */
export function textOf(field: Field, value: unknown, money: MoneyFormat): string {
  if (value === null || value === undefined || value === false) return '';
  if (value === 0 && readsEmptyAsZero(field)) return '';
  switch (field.kind) {
    case 'percent':
      return money.rateText(Number(value));
    case 'cents':
      return money.amountText(Number(value));
    case 'count':
      return field.isDistance ? money.rateText(fromMetres(Number(value), money.distanceUnit)) : String(value);
    case 'group':
      return JSON.stringify(
        fromKeys(Object.keys(field.fields), (name) =>
          textOf(field.fields[name] as Field, (value as Values)[name], money),
        ),
      );
    case 'list':
      return `[${(value as unknown[]).map((item) => textOf(field.item, item, money)).join()}]`;
    default:
      return String(value);
  }
}

function readsEmptyAsZero(field: Field): boolean {
  return field.access === 'optional' && !field.isNullable && !(field.kind === 'percent' && field.isNeeded);
}

export function textsOf<T extends RecordType, Name extends FieldName<T> = FieldName<T>>(
  type: T,
  record: Partial<RecordOf[T]>,
  money: MoneyFormat,
  names: readonly Name[] = editableNames(definitionOf(type).fields) as Name[],
): Record<Name, string> {
  return fromKeys(names, (name) =>
    textOf(fieldOf(type, name), (record as Record<string, unknown>)[name], money),
  );
}

/** It has two decimals and takes sums, as an amount does. */
function readDistance(text: string, mostMetres: number, money: MoneyFormat): Reading<number> {
  const unit = money.distanceUnit;
  const most = Math.floor(fromMetres(mostMetres, unit));
  const reading = money.readAmount(withoutUnit(text.trim(), [unit]), most * 100);
  return reading.ok
    ? { ok: true, value: toMetres((reading.value ?? 0) / 100, unit) }
    : { ok: false, message: `Enter a number of up to ${formatCount(most)}, such as ${money.rateText(12.5)}` };
}

function readNumber(field: Field, text: string, money: MoneyFormat): Reading<number | null> {
  if (field.kind === 'count' && field.isDistance) return readDistance(text, field.max, money);
  if (field.kind === 'count')
    return /^\d*$/.test(text.trim())
      ? { ok: true, value: Number(text) }
      : { ok: false, message: 'Enter a whole number' };
  const reading = field.kind === 'percent' ? money.readRate(text, field.decimals) : money.readAmount(text);
  if (!reading.ok || reading.value !== null) return reading;
  if (readsEmptyAsZero(field)) return { ok: true, value: 0 };
  return { ok: false, message: field.kind === 'percent' ? 'Enter a rate, such as 10' : 'Enter an amount' };
}

export function readText(field: Field, text: string, money: MoneyFormat): Reading<unknown> {
  if (field.isNullable && text.trim() === '') return { ok: true, value: null };
  switch (field.kind) {
    case 'flag':
      return { ok: true, value: text !== '' };
    case 'cents':
    case 'percent':
    case 'count':
      return readNumber(field, text, money);
    case 'group':
      return readTexts(field.fields, JSON.parse(text) as FormValues, money);
    case 'list': {
      const items = (JSON.parse(text) as unknown[]).map((item) =>
        readText(field.item, JSON.stringify(item), money),
      );
      return (
        items.find((item) => !item.ok) ?? { ok: true, value: items.map((item) => item.ok && item.value) }
      );
    }
    default:
      return { ok: true, value: text };
  }
}

/** All of them, or the first complaint with its field's label. */
export function readTexts(fields: Fields, texts: FormValues, money: MoneyFormat): Reading<Values> {
  const values: Values = {};
  for (const [name, text] of Object.entries(texts)) {
    const field = fields[name] as Field;
    const reading = readText(field, text, money);
    if (!reading.ok)
      return { ok: false, message: `${field.label}: ${reading.message.replace(/^Amount: /, '')}` };
    values[name] = reading.value;
  }
  return { ok: true, value: values };
}

/** Reads each text, then checks it by the API's own rules, so that one Save explains every bad field. */
export function textsSchema<T extends RecordType, Name extends FieldName<T> = FieldName<T>>(
  type: T,
  money: MoneyFormat,
  names: readonly Name[] = editableNames(definitionOf(type).fields) as Name[],
): z.ZodType<Pick<EditableOf<T>, Name>> {
  const shape = fromKeys(names, (name) => {
    const field = fieldOf(type, name);
    return z.preprocess((text: string, context) => {
      const reading = readText(field, text, money);
      if (reading.ok) return reading.value;
      context.addIssue(reading.message);
      return z.NEVER;
    }, inputSchema(field));
  });
  return z.object(shape) as z.ZodType as z.ZodType<Pick<EditableOf<T>, Name>>;
}
