import type { z } from 'zod';

import type { Command } from './commands';
import { invalid } from './refusal';
import { BODY_SCHEMAS } from './schemas';

const MOST_FIELDS_NAMED = 20;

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
  return { ...command, body: validate<unknown>(BODY_SCHEMAS[command.type], command.body) } as Command;
}
