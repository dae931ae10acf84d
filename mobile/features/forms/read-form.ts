import { invalid } from '@tracker/core/refusal';
import type { Reading } from '@tracker/core/typed-number';
import { fieldMessages } from '@tracker/core/validation';
import type { z } from 'zod';

/** Every value of a form is the text that the user sees or picked. */
export type FormValues = Record<string, string>;

/**
 * Checks typed numbers and plain fields together against the API's own schema, so that one Save
 * explains every bad field. Throws a Refusal that names them.
 */
export function readForm<T>(
  schema: z.ZodType<T>,
  plain: Record<string, unknown>,
  numbers: Record<string, Reading<number | null>> = {},
): T {
  const input = { ...plain };
  const complaints: Record<string, string> = {};
  for (const [field, reading] of Object.entries(numbers)) {
    if (reading.ok) input[field] = reading.value;
    else complaints[field] = reading.message;
  }
  const result = schema.safeParse(input);
  if (result.success && Object.keys(complaints).length === 0) return result.data;
  throw invalid({ ...fieldMessages(result.error?.issues ?? []), ...complaints });
}

export function zeroIfEmpty(reading: Reading<number | null>): Reading<number> {
  return reading.ok ? { ok: true, value: reading.value ?? 0 } : reading;
}

export function required(reading: Reading<number | null>, message: string): Reading<number> {
  if (!reading.ok) return reading;
  return reading.value === null ? { ok: false, message } : { ok: true, value: reading.value };
}
