import { z } from 'zod';

import { definitionOf, RECORD_TYPES, type RecordType } from '../records/collections';
import { MAX_HISTORY } from '../records/history';
import { PAYOUT_OPTIONS } from '../records/payout';
import { createSchema, idSchema, updateSchema } from '../records/schemas';
import { fromKeys, keysOf } from '../values/objects';
import { invalid } from '../values/refusal';
import { COMMAND_TYPES, recordTypeOf, verbOf, type Command, type CommandType } from './commands';

const MOST_FIELDS_NAMED = 20;

function buildBodySchema(type: CommandType): z.ZodObject {
  const { fields } = definitionOf(recordTypeOf(type));
  switch (verbOf(type)) {
    case 'create':
      return createSchema(type === 'payout.create' ? { ...fields, ...PAYOUT_OPTIONS } : fields);
    case 'update':
      return updateSchema(fields);
    case 'delete':
      return z.strictObject('name' in fields ? { replacementId: idSchema.optional() } : {});
    case 'revertPayout':
      return z.strictObject({ payoutId: idSchema.optional() });
  }
}

/** What each command may carry. Derived fields are absent, so sending one is refused by name. */
export const BODY_SCHEMAS = fromKeys(COMMAND_TYPES, buildBodySchema);

function buildExtrasSchema(type: RecordType): z.ZodObject {
  const { fields } = definitionOf(type);
  const times = Object.keys(fields).filter((name) => fields[name]?.kind === 'timestamp');
  const history = z
    .string()
    .max(MAX_HISTORY)
    .regex(/^[\w-]*$/, "Must be a record's history");
  return z.object({
    seen: updateSchema(fields).optional(),
    restores: z
      .strictObject({ history, ...fromKeys(times, () => z.iso.datetime().max(40).optional()) })
      .optional(),
  });
}

/** What any command may say besides its body. */
export const EXTRAS_SCHEMAS = fromKeys(keysOf(RECORD_TYPES), buildExtrasSchema);

/** The first complaint about each field. A complaint about the whole input is filed under "body". */
export function fieldMessages(issues: readonly z.core.$ZodIssue[]): Record<string, string> {
  const fields = new Map<string, string>();
  for (const issue of issues) {
    const isUnknown = issue.code === 'unrecognized_keys';
    for (const name of isUnknown ? issue.keys : [String(issue.path[0] ?? 'body')]) {
      const field = name.slice(0, 60);
      if (fields.size < MOST_FIELDS_NAMED && !fields.has(field)) {
        fields.set(field, isUnknown ? "Can't be set" : issue.message);
      }
    }
  }
  return Object.fromEntries(fields);
}

/** Gives the cleaned input, or throws a Refusal that names the fields. */
export function validate<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldMessages(result.error.issues));
  return result.data;
}

export function validateCommand(command: Command): Command {
  const extras = validate(EXTRAS_SCHEMAS[recordTypeOf(command.type)], command);
  return {
    ...command,
    ...extras,
    body: validate<unknown>(BODY_SCHEMAS[command.type], command.body),
  } as Command;
}
