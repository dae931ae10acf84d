/** The vocabulary that records are described in. Types, schemas, forms and CSV all follow from it. */
import type { Day, Timestamp } from '../values/days';
import type { Cents } from '../values/money';
import { fromKeys, keysOf, patched, type Values } from '../values/objects';

export type FieldKind =
  | { kind: 'text'; max: number }
  | { kind: 'choice'; labels: Record<string, string> }
  /** `to` names the collection of the record that it refers to. A loose link is emptied if that record goes. */
  | { kind: 'id'; to?: string; isLoose?: boolean }
  | { kind: 'group'; fields: Fields }
  | { kind: 'cents'; isSigned?: boolean }
  /** An empty text is 0, unless the rate `isNeeded`. */
  | { kind: 'percent'; decimals: 2 | 3; isNeeded?: boolean }
  /** A distance is stored in metres, and shown and typed in the region's unit. */
  | { kind: 'count'; max: number; isDistance?: boolean }
  | { kind: 'list'; item: Field; max: number; tooLong: string }
  | { kind: 'flag' | 'day' | 'time' | 'timestamp' | 'currency' };

/** A client must give a `required` field at creation, can give a `fixed` one only then, and never sets a `derived` one. */
export type Access = 'optional' | 'required' | 'fixed' | 'derived';

export type Field<T = unknown, A extends Access = Access> = FieldKind & {
  label: string;
  access: A;
  isNullable: boolean;
  /** For a new record, and for one that was stored before the field existed. */
  default: T;
  /** The field whose value it takes instead, in a record from before it existed. */
  formerly?: string;
  /** A list whose order means nothing, so that two devices' edits of it can merge. */
  isSet?: boolean;
  /** A further rule for input. Gives the complaint, if there is one. */
  check?(value: T): string | undefined;
};

export type Fields = Record<string, Field>;

export type RecordFrom<F extends Fields> = { [Name in keyof F]: F[Name]['default'] };

type WithAccess<F extends Fields, A extends Access> = {
  [Name in keyof F as F[Name]['access'] extends A ? Name : never]: F[Name]['default'];
};
export type Editable<F extends Fields> = WithAccess<F, 'optional' | 'required'>;
export type CreateBody<F extends Fields> = WithAccess<F, 'required'> &
  Partial<WithAccess<F, 'optional' | 'fixed'>>;

type Optional<T> = Field<T, 'optional'>;

function field<T>(label: string, kind: FieldKind, blank: T): Optional<T> {
  return { ...kind, label, access: 'optional', isNullable: false, default: blank };
}

export const text = (label: string, max: number): Optional<string> => field(label, { kind: 'text', max }, '');
export const id = (label: string, to?: string): Optional<string> => field(label, { kind: 'id', to }, '');
export const cents = (label: string): Optional<Cents> => field(label, { kind: 'cents' }, 0);
export const signedCents = (label: string): Optional<Cents> =>
  field(label, { kind: 'cents', isSigned: true }, 0);
export const percent = (label: string, decimals: 2 | 3 = 2): Optional<number> =>
  field(label, { kind: 'percent', decimals }, 0);
export const rate = (label: string): Optional<number> =>
  field(label, { kind: 'percent', decimals: 2, isNeeded: true }, 0);
export const count = (label: string, max: number = Number.MAX_SAFE_INTEGER): Optional<number> =>
  field(label, { kind: 'count', max }, 0);
export const metres = (label: string, max: number): Optional<number> =>
  field(label, { kind: 'count', max, isDistance: true }, 0);
export const time = (label: string): Optional<string> => field(label, { kind: 'time' }, '');
export const flag = (label: string): Optional<boolean> => field(label, { kind: 'flag' }, false);
export const day = (label: string): Optional<Day> => field(label, { kind: 'day' }, '');
export const timestamp = (label: string): Optional<Timestamp> => field(label, { kind: 'timestamp' }, '');
export const currency = (label: string): Optional<string> => field(label, { kind: 'currency' }, 'USD');

/** The first choice is the default. */
export function choice<T extends string>(label: string, labels: Record<T, string>): Optional<T> {
  return field(label, { kind: 'choice', labels }, keysOf(labels)[0] as T);
}

export function list<T>(label: string, item: Field<T>, max: number, tooLong: string): Optional<T[]> {
  return field<T[]>(label, { kind: 'list', item, max, tooLong }, []);
}

export function group<F extends Fields>(label: string, fields: F): Optional<RecordFrom<F>> {
  return field(label, { kind: 'group', fields }, defaultsOf(fields));
}

export function looseLink(label: string, to: string): Optional<string | null> {
  return nullable(field(label, { kind: 'id', to, isLoose: true }, ''));
}

export function formerly<T>(base: Optional<T>, name: string): Optional<T> {
  return { ...base, formerly: name };
}

export function nullable<T>(base: Optional<T>): Optional<T | null> {
  return { ...base, isNullable: true, default: null };
}

export function withDefault<T>(base: Optional<T>, value: NoInfer<T>): Optional<T> {
  return { ...base, default: value };
}

export function checked<T>(base: Optional<T>, holds: (value: T) => boolean, complaint: string): Optional<T> {
  return { ...base, check: (value) => base.check?.(value) ?? (holds(value) ? undefined : complaint) };
}

export function distinct<T>(base: Optional<T[]>, complaint: string): Optional<T[]> {
  return checked(base, (items) => new Set(items).size === items.length, complaint);
}

export const asSet = <T>(base: Optional<T[]>): Optional<T[]> => ({ ...base, isSet: true });
export const required = <T>(base: Optional<T>): Field<T, 'required'> => ({ ...base, access: 'required' });
export const fixed = <T>(base: Optional<T>): Field<T, 'fixed'> => ({ ...base, access: 'fixed' });
export const derived = <T>(base: Optional<T>): Field<T, 'derived'> => ({ ...base, access: 'derived' });

export function defaultsOf<F extends Fields>(fields: F): RecordFrom<F> {
  return fromKeys(keysOf(fields), (name) => fields[name]?.default) as RecordFrom<F>;
}

export function isEditable({ access }: Field): boolean {
  return access === 'optional' || access === 'required';
}

export function editableNames(fields: Fields): string[] {
  return Object.entries(fields).flatMap(([name, field]) => (isEditable(field) ? name : []));
}

/** The record with the fields that a client gave. What a group leaves out stays as it was. */
export function withInput<T extends Values>(record: T, input: Partial<NoInfer<T>>, fields: Fields): T {
  const result: Values = patched(record, input);
  for (const [name, value] of Object.entries(input)) {
    const given = fields[name];
    if (given?.kind === 'group' && value)
      result[name] = patched(record[name] ?? defaultsOf(given.fields), value);
  }
  return result as T;
}
