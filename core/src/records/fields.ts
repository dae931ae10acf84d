/** The vocabulary that records are described in. Types, schemas, forms and CSV all follow from it. */
import type { Day, Timestamp } from '../values/days';
import type { Cents } from '../values/money';
import { fromKeys, keysOf } from '../values/objects';

export type FieldKind =
  | { kind: 'text'; max: number }
  | { kind: 'choice'; labels: Record<string, string> }
  /** `to` names the collection of the record that it refers to. */
  | { kind: 'id'; to?: string }
  | { kind: 'list'; item: Field; max: number; tooLong: string }
  | { kind: 'cents' | 'percent' | 'count' | 'flag' | 'day' | 'timestamp' | 'currency' };

/** A client must give a `required` or `fixed` field at creation, can't edit a `fixed` one, and never sets a `derived` one. */
export type Access = 'optional' | 'required' | 'fixed' | 'derived';

export type Field<T = unknown, A extends Access = Access> = FieldKind & {
  label: string;
  access: A;
  isNullable: boolean;
  /** For a new record, and for one that was stored before the field existed. */
  default: T;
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
export type CreateBody<F extends Fields> = WithAccess<F, 'required' | 'fixed'> &
  Partial<WithAccess<F, 'optional'>>;

type Optional<T> = Field<T, 'optional'>;

function field<T>(label: string, kind: FieldKind, blank: T): Optional<T> {
  return { ...kind, label, access: 'optional', isNullable: false, default: blank };
}

export const text = (label: string, max: number): Optional<string> => field(label, { kind: 'text', max }, '');
export const id = (label: string, to?: string): Optional<string> => field(label, { kind: 'id', to }, '');
export const cents = (label: string): Optional<Cents> => field(label, { kind: 'cents' }, 0);
export const percent = (label: string): Optional<number> => field(label, { kind: 'percent' }, 0);
export const count = (label: string): Optional<number> => field(label, { kind: 'count' }, 0);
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
