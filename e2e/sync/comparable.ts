import type { AccountRecords } from '@tracker/core/testing/invariants';
import { COLLECTIONS } from '@tracker/core/records';

/** Equal for equal records, in whatever order they and their fields come. */
export function comparable(records: AccountRecords, ignoredFields: readonly string[] = []): string {
  const lineOf = (record: object): string =>
    JSON.stringify(
      record,
      Object.keys(record)
        .filter((field) => !ignoredFields.includes(field))
        .sort(),
    );
  return COLLECTIONS.flatMap((collection) => records[collection].map(lineOf).sort()).join('\n');
}
