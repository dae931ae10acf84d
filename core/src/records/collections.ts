/** The one list of what an account holds. The ledger, cache, feed, commands and routes all loop over it. */
import { formatDay, type Day } from '../values/days';
import { keysOf, type Values } from '../values/objects';
import { ADJUSTMENT_FIELDS, adjustmentName } from './adjustment';
import { COMPANY_FIELDS } from './company';
import { ENTRY_FIELDS } from './entry';
import type { Editable, Field, Fields, RecordFrom } from './fields';
import { JOB_FIELDS, jobDate } from './job';
import { JOB_TYPE_FIELDS } from './job-type';
import { PAYOUT_FIELDS } from './payout';
import { PROFILE_FIELDS } from './profile';

interface Definition<T, Name = string, F = Fields> {
  /** As in a command's type, `jobType.create`. */
  name: Name;
  /** As in a message. */
  noun: string;
  path: string;
  fields: F;
  /** What a user would call this record. */
  titleOf(record: T): string;
  /** The day that it is filed and exported under, if it has one. */
  dateOf?(record: T): Day;
}

function define<const Name extends string, F extends Fields>(
  definition: Definition<NoInfer<RecordFrom<F>>, Name, F>,
): typeof definition {
  return definition;
}

export const RECORD_TYPES = {
  profile: define({
    name: 'profile',
    noun: 'profile',
    path: '/profile',
    fields: PROFILE_FIELDS,
    titleOf: (profile) => profile.email,
  }),
  companies: define({
    name: 'company',
    noun: 'company',
    path: '/companies',
    fields: COMPANY_FIELDS,
    titleOf: (company) => company.name,
  }),
  jobTypes: define({
    name: 'jobType',
    noun: 'job type',
    path: '/job-types',
    fields: JOB_TYPE_FIELDS,
    titleOf: (jobType) => jobType.name,
  }),
  jobs: define({
    name: 'job',
    noun: 'job',
    path: '/jobs',
    fields: JOB_FIELDS,
    titleOf: (job) => job.client,
    dateOf: jobDate,
  }),
  entries: define({
    name: 'entry',
    noun: 'entry',
    path: '/entries',
    fields: ENTRY_FIELDS,
    titleOf: (entry) => entry.category,
    dateOf: (entry) => entry.date,
  }),
  adjustments: define({
    name: 'adjustment',
    noun: 'adjustment',
    path: '/adjustments',
    fields: ADJUSTMENT_FIELDS,
    titleOf: adjustmentName,
    dateOf: (adjustment) => adjustment.date,
  }),
  payouts: define({
    name: 'payout',
    noun: 'payout',
    path: '/payouts',
    fields: PAYOUT_FIELDS,
    titleOf: (payout) => formatDay(payout.paidDate),
    dateOf: (payout) => payout.paidDate,
  }),
};

export type RecordType = keyof typeof RECORD_TYPES;
/** An account has one profile, and a collection of each other type. */
export type Collection = Exclude<RecordType, 'profile'>;
export type FieldsOf<T extends RecordType> = (typeof RECORD_TYPES)[T]['fields'];
export type RecordOf = { [T in RecordType]: RecordFrom<FieldsOf<T>> };
export type EditableOf<T extends RecordType> = Editable<FieldsOf<T>>;

/** A record refers only to those in earlier collections, apart from a job's derived `payoutId`. */
export const COLLECTIONS = keysOf(RECORD_TYPES).filter((type) => type !== 'profile');

export function definitionOf<T extends RecordType>(type: T): Definition<RecordOf[T]> {
  return RECORD_TYPES[type] as Definition<RecordOf[RecordType]>;
}

export function fieldOf(type: RecordType, name: string): Field {
  return definitionOf(type).fields[name] as Field;
}

export function idOf(record: RecordOf[RecordType]): string {
  return 'uid' in record ? record.uid : record.id;
}

export interface Reference {
  /** The field that holds it. */
  name: string;
  to: Collection;
  id: string;
  isLoose: boolean;
}

export function referencesIn(type: RecordType, values: Values): Reference[] {
  return Object.entries(values).flatMap(([name, value]) => {
    const field = definitionOf(type).fields[name];
    const target = field?.kind === 'list' ? field.item : field;
    if (target?.kind !== 'id' || !target.to || !value) return [];
    return [value]
      .flat()
      .map((id) => ({ name, to: target.to as Collection, id: String(id), isLoose: !!target.isLoose }));
  });
}
