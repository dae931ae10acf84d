import { COLLECTIONS, definitionOf, RECORD_TYPES } from '@tracker/core/records/collections';
import { replySchema } from '@tracker/core/records/schemas';
import { fromKeys, keysOf } from '@tracker/core/values/objects';
import type { ErrorBody } from '@tracker/core/values/refusal';
import { capitalized } from '@tracker/core/values/text';
import { z } from 'zod';

export const RECORD_SCHEMAS = fromKeys(keysOf(RECORD_TYPES), (type) => {
  const { name, fields } = definitionOf(type);
  return replySchema(fields).meta({ id: capitalized(name) });
});

const { profile } = RECORD_SCHEMAS;

export const changesSchema = z
  .strictObject({
    profile: profile.optional(),
    ...fromKeys(COLLECTIONS, (collection) => z.array(RECORD_SCHEMAS[collection])),
    deleted: z.record(z.enum(COLLECTIONS), z.array(z.string())),
  })
  .meta({ id: 'Changes' });

export const changesPageSchema = changesSchema.extend({
  next: z.string(),
  more: z.boolean(),
  progress: z.number().min(0).max(1),
});

export const sessionSchema = z.strictObject({ token: z.string(), profile });

export const acknowledgementSchema = z.strictObject({ message: z.string().optional() });

export const errorSchema = z
  .strictObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' }) satisfies z.ZodType<ErrorBody>;
