import { CSV_TABLES } from '@tracker/core/documents/csv';
import { ledgerCsv } from '@tracker/core/documents/ledger-csv';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { offerCsv } from '@/services/documents';
import { currentLedger } from '@/store/actions';
import { currentDay } from '@/store/today';

export function ExportCard(): ReactNode {
  return (
    <Card title="Export" description="CSV files for a spreadsheet. Works offline.">
      {CSV_TABLES.map((table) => (
        <Button
          key={table}
          label={`Export ${table}`}
          icon="download-outline"
          kind="outline"
          onPress={() =>
            reportFailure(offerCsv(`${table}-${currentDay()}`, ledgerCsv(currentLedger(), table)))
          }
        />
      ))}
    </Card>
  );
}
