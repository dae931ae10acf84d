import type { RecordLists } from '@tracker/core/records/changes';
import { COLLECTIONS } from '@tracker/core/records/collections';
import { omit } from '@tracker/core/values/objects';
import { compareText } from '@tracker/core/values/text';

export const SET_BY_SERVER = ['revision', 'history'];

export function comparableRecord(record: object): string {
  return JSON.stringify(Object.entries(record).sort(([a], [b]) => compareText(a, b)));
}

/** Equal for equal records, in whatever order they and their fields come. */
export function comparable(records: RecordLists, ignoredFields: readonly string[] = []): string {
  const lineOf = (record: object): string => comparableRecord(omit(record, ignoredFields));
  return COLLECTIONS.flatMap((collection) => records[collection].map(lineOf).sort()).join('\n');
}
