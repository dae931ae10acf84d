/** Turns a record into the texts of its form, and reads them back, by the kind of each field. */
import {
  definitionOf,
  fieldOf,
  type EditableOf,
  type RecordOf,
  type RecordType,
} from '@tracker/core/records/collections';
import { editableNames, type Field } from '@tracker/core/records/fields';
import { inputSchema } from '@tracker/core/records/schemas';
import type { MoneyFormat } from '@tracker/core/values/money';
import { fromKeys } from '@tracker/core/values/objects';
import type { Reading } from '@tracker/core/values/typed-number';
import { z } from 'zod';

export type FieldName<T extends RecordType> = keyof EditableOf<T> & string;
export type Texts<T extends RecordType> = Record<FieldName<T>, string>;

export function textOf(field: Field, value: unknown, money: MoneyFormat): string {
  if (value === null || value === undefined || value === false) return '';
  if (field.kind === 'percent') return money.rateText(Number(value));
  if (field.kind !== 'cents') return String(value);
  return value === 0 && field.access === 'optional' && !field.isNullable
    ? ''
    : money.amountText(Number(value));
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

export function readText(field: Field, text: string, money: MoneyFormat): Reading<unknown> {
  const { kind, isNullable, access } = field;
  if (kind === 'flag') return { ok: true, value: text !== '' };
  if (kind === 'count') return { ok: true, value: Number(text) };
  if (kind !== 'cents' && kind !== 'percent')
    return { ok: true, value: isNullable && text.trim() === '' ? null : text };
  const reading = kind === 'cents' ? money.readAmount(text) : money.readRate(text);
  if (!reading.ok || reading.value !== null || isNullable) return reading;
  if (kind === 'percent') return { ok: false, message: 'Enter a rate, such as 10' };
  return access === 'optional' ? { ok: true, value: 0 } : { ok: false, message: 'Enter an amount' };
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
