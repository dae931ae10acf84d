import { csvHeader, csvRows, type CsvTable } from './csv';
import type { Day } from './days';
import { allEntries, type Ledger } from './ledger';
import { jobDate, type RecordOf } from './records';
import { listShelf } from './shelf';
import { compareText } from './text';

/** The same file that the API exports, made on the device. */
export function ledgerCsv(ledger: Ledger, table: CsvTable): string {
  const file = <T extends CsvTable>(
    name: T,
    records: RecordOf[T][],
    dateOf: (of: RecordOf[T]) => Day,
  ): string => {
    records.sort((a, b) => compareText(dateOf(a), dateOf(b)) || compareText(a.id, b.id));
    return csvHeader(name) + csvRows(name, records, ledger.jobTypes);
  };
  if (table === 'jobs') return file(table, listShelf(ledger.jobs), jobDate);
  if (table === 'entries') return file(table, allEntries(ledger), (entry) => entry.date);
  return file(table, listShelf(ledger.payouts), (payout) => payout.paidDate);
}
