import type { z } from 'zod';

import type { BODY_SCHEMAS } from './schemas';

export type CommandType = keyof typeof BODY_SCHEMAS;
export type BodyOf<T extends CommandType> = z.output<(typeof BODY_SCHEMAS)[T]>;

/** One write. `id` names the record that it creates, changes or deletes; the profile's is its uid. */
export type Command<T extends CommandType = CommandType> = {
  [K in T]: { type: K; id: string; body: BodyOf<K> };
}[T];

export function isCreation(type: CommandType): boolean {
  return type.endsWith('.create');
}

/** The fields of `edited` that differ from `original`, so that two devices' edits can both stand. */
export function changedFields<T extends object>(original: T, edited: T): Partial<T> {
  const changed = Object.entries(edited).filter(([field, value]) => value !== original[field as keyof T]);
  return Object.fromEntries(changed) as Partial<T>;
}
