import type { ChangesPage, Session } from '@tracker/core/api/protocol';
import type { Changes } from '@tracker/core/records/changes';
import {
  COLLECTIONS,
  definitionOf,
  RECORD_TYPES,
  type Collection,
  type RecordOf,
  type RecordType,
} from '@tracker/core/records/collections';
import { replySchema } from '@tracker/core/records/schemas';
import type { Balance } from '@tracker/core/reports/balances';
import { fromKeys, keysOf } from '@tracker/core/values/objects';
import { SIGN_OUT_REASONS, type ErrorBody } from '@tracker/core/values/refusal';
import { capitalized } from '@tracker/core/values/text';
import { z } from 'zod';

type RecordSchemas = { [T in RecordType]: z.ZodType<RecordOf[T]> };
type ListSchemas = { [C in Collection]: z.ZodArray<RecordSchemas[C]> };

export const RECORD_SCHEMAS = fromKeys(keysOf(RECORD_TYPES), (type) => {
  const { name, fields } = definitionOf(type);
  return replySchema(fields).meta({ id: capitalized(name) });
}) as RecordSchemas;

const { profile } = RECORD_SCHEMAS;
const lists = fromKeys(COLLECTIONS, (collection) => z.array(RECORD_SCHEMAS[collection])) as ListSchemas;

export const changesSchema = z
  .strictObject({
    profile: profile.optional(),
    ...lists,
    deleted: z.record(z.enum(COLLECTIONS), z.array(z.string())),
    tombstones: z.array(z.strictObject({ id: z.string(), history: z.string() })),
  })
  .meta({ id: 'Changes' }) satisfies z.ZodType<Changes>;

export const changesPageSchema = changesSchema.extend({
  next: z.string(),
  more: z.boolean(),
  progress: z.number().min(0).max(1),
}) satisfies z.ZodType<ChangesPage>;

const amounts = fromKeys(['pendingCommission', 'pendingDue', 'carried', 'balance'], () =>
  z.int().describe('Cents'),
);
const balanceSchema = z.strictObject({
  companyId: z.string().nullable(),
  ...amounts,
}) satisfies z.ZodType<Balance>;
export const balancesSchema = z.strictObject({ items: z.array(balanceSchema) });

export const sessionSchema = z.strictObject({ token: z.string(), profile }) satisfies z.ZodType<Session>;

export const acknowledgementSchema = z.strictObject({ message: z.string().optional() });

export const errorSchema = z
  .strictObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    reason: z.enum(SIGN_OUT_REASONS).optional(),
  })
  .meta({ id: 'Error' }) satisfies z.ZodType<ErrorBody>;
