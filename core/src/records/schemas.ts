/** The zod schemas that follow from a record's fields. */
import { z } from 'zod';

import { CURRENCIES } from '../values/currencies';
import { LIMITS } from '../values/limits';
import { keysOf } from '../values/objects';
import { formatCount } from '../values/text';
import { tooManyDecimals } from '../values/typed-number';
import { isEditable, type Field, type Fields, type RecordFrom } from './fields';

// PostgreSQL can't hold a NUL, and half a surrogate pair turns into another character in UTF-8.
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

function textSchema(max: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined ? 'Required' : 'Must be text') })
    .trim()
    .max(max, `Use at most ${formatCount(max)} characters`)
    .refine((value) => !UNSTORABLE.test(value), "Contains a character that can't be stored");
}

export function requiredText(max: number): z.ZodString {
  return textSchema(max).min(1, 'Required');
}

export const idSchema = z.guid('Must be a UUID').toLowerCase();

export const daySchema = z.iso
  .date({ error: 'Must be a real date, as YYYY-MM-DD', abort: true })
  .refine((day) => day >= LIMITS.firstDay && day <= LIMITS.lastDay, 'Must be between 1970 and 2199');

export const momentSchema = z.iso
  .datetime({ offset: true, error: 'Must be a time with its offset, like 2026-01-31T21:30:00-08:00' })
  .max(40)
  .refine((moment) => daySchema.safeParse(moment.slice(0, 10)).success, 'Must be between 1970 and 2199');

function inputOfKind(field: Field): z.ZodType {
  switch (field.kind) {
    case 'text':
      return field.access === 'required' ? requiredText(field.max) : textSchema(field.max);
    case 'id':
      return idSchema;
    case 'day':
      return daySchema;
    case 'time':
      return z.string('Must be text').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time, as HH:MM');
    case 'count':
      return z
        .int('Must be a whole number')
        .min(0, "Can't be negative")
        .max(field.max, `Can't be more than ${formatCount(field.max)}`);
    case 'group':
      return createSchema(field.fields);
    case 'cents':
      if (field.isSigned)
        return z
          .int('Must be a whole number of cents')
          .refine((value) => Math.abs(value) <= LIMITS.payoutAmount, 'Is more than a payout can hold');
      return z
        .int('Must be a whole number of cents')
        .min(0, "Can't be negative")
        .max(LIMITS.amount, "Can't be more than 10,000,000.00");
    case 'percent':
      return z
        .number('Must be a number')
        .min(0, "Can't be negative")
        .max(LIMITS.rate, "Can't be more than 100%")
        .refine((value) => Number(value.toFixed(field.decimals)) === value, tooManyDecimals(field.decimals));
    case 'currency':
      return textSchema(LIMITS.name)
        .toUpperCase()
        .refine((code) => CURRENCIES.includes(code), 'Use a three-letter currency code, such as USD');
    case 'list':
      // The length comes first, so that an overlong list is refused without reading its items.
      return z
        .array(z.unknown())
        .max(field.max, field.tooLong)
        .pipe(z.array(inputSchema(field.item)));
    default:
      return replyOfKind(field);
  }
}

/** Checks and cleans what a client sends. It adds no default: a retry must read the same in every release. */
export function inputSchema(field: Field): z.ZodType {
  const schema = inputOfKind(field).superRefine((value, context) => {
    const complaint = field.check?.(value);
    if (complaint) context.addIssue(complaint);
  });
  return field.isNullable ? schema.nullable() : schema;
}

function replyOfKind(field: Field): z.ZodType {
  switch (field.kind) {
    case 'text':
    case 'id':
    case 'currency':
    case 'time':
      return z.string();
    case 'group':
      return replySchema(field.fields);
    case 'choice':
      return z.enum(keysOf(field.labels));
    case 'cents':
      return z.int().describe('Cents');
    case 'percent':
      return z.number().describe('Percent');
    case 'count':
      return z.int();
    case 'flag':
      return z.boolean();
    case 'day':
      return z.iso.date();
    case 'timestamp':
      return z.iso.datetime();
    case 'list':
      return z.array(replyOfKind(field.item));
  }
}

/** An object of those fields for which `schemaOf` gives a schema. Any other key is refused by name. */
function objectOf(fields: Fields, schemaOf: (field: Field) => z.ZodType | false): z.ZodObject {
  const shape = Object.entries(fields).map(([name, field]) => [name, schemaOf(field)]);
  return z.strictObject(Object.fromEntries(shape.filter(([, schema]) => schema)));
}

/** A field that a newer release stored passes through, since a device may know it. */
export function replySchema<F extends Fields>(fields: F): z.ZodType<RecordFrom<F>> {
  const schema: z.ZodType = objectOf(fields, (field) =>
    field.isNullable ? replyOfKind(field).nullable() : replyOfKind(field),
  ).loose();
  return schema as z.ZodType<RecordFrom<F>>;
}

export function createSchema(fields: Fields): z.ZodObject {
  return objectOf(fields, (field) =>
    field.access === 'required'
      ? inputSchema(field)
      : field.access !== 'derived' && inputSchema(field).optional(),
  );
}

export function updateSchema(fields: Fields): z.ZodObject {
  return objectOf(fields, (field) => isEditable(field) && inputSchema(field).optional());
}
