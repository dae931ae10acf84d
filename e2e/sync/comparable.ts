import type { RecordLists } from '@tracker/core/records/changes';
import { COLLECTIONS } from '@tracker/core/records/collections';

/** Equal for equal records, in whatever order they and their fields come. */
export function comparable(records: RecordLists, ignoredFields: readonly string[] = []): string {
  const lineOf = (record: object): string =>
    JSON.stringify(
      record,
      Object.keys(record)
        .filter((field) => !ignoredFields.includes(field))
        .sort(),
    );
  return COLLECTIONS.flatMap((collection) => records[collection].map(lineOf).sort()).join('\n');
}
