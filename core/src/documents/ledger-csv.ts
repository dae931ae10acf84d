import { allEntries, type Ledger } from '../ledger/ledger';
import { definitionOf, type RecordOf } from '../records/collections';
import type { Day } from '../values/days';
import { compareText } from '../values/text';
import { csvHeader, csvRows, type CsvTable } from './csv';

/** The same file that the API exports, made on the device. */
export function ledgerCsv(ledger: Ledger, table: CsvTable): string {
  const { dateOf = (): Day => '' } = definitionOf(table);
  const records: RecordOf[CsvTable][] = table === 'entries' ? allEntries(ledger) : ledger[table].values();
  records.sort((a, b) => compareText(dateOf(a), dateOf(b)) || compareText(a.id, b.id));
  return csvHeader(table) + csvRows(table, records, ledger);
}
