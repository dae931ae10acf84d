import isEqual from 'fast-deep-equal';

/** Some fields of a record, whichever type it has. */
export type Values = Record<string, unknown>;

/** An object with a value for each of the keys. */
export function fromKeys<K extends string, V>(keys: readonly K[], valueOf: (key: K) => V): Record<K, V> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<K, V>;
}

export function keysOf<T extends object>(object: T): (keyof T & string)[] {
  return Object.keys(object) as (keyof T & string)[];
}

export function pick<T extends object, K extends keyof T & string>(
  object: T,
  keys: readonly K[],
): Pick<T, K> {
  return fromKeys(keys, (key) => object[key]) as Pick<T, K>;
}

export function omit<T extends object>(object: T, keys: readonly string[]): Partial<T> {
  return pick(
    object,
    keysOf(object).filter((key) => !keys.includes(key)),
  ) as Partial<T>;
}

/** A field given as undefined is left as it was, as it is once the patch has travelled as JSON. */
export function patched<T extends object>(record: T, patch: Partial<NoInfer<T>>): T {
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(given) };
}

/** The fields of `edited` that differ from `original`, so that two devices' edits can both stand. */
export function changedFields<T extends object>(original: NoInfer<T>, edited: T): Partial<T> {
  return pick(
    edited,
    keysOf(edited).filter((field) => !isEqual(edited[field], original[field])),
  ) as Partial<T>;
}
