import { CSV_TABLES } from '@tracker/core/documents/csv';
import { ledgerCsv } from '@tracker/core/documents/ledger-csv';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { offerCsv } from '@/services/documents';
import { currentDay } from '@/store/today';

import { whenLoaded } from '../sync/when-loaded';

export function ExportCard(): ReactNode {
  return (
    <Card title="Export" description="CSV files for a spreadsheet. Works offline.">
      <View>
        {CSV_TABLES.map((table) => (
          <LinkRow
            key={table}
            title={`Export ${table}`}
            icon="download-outline"
            onPress={() =>
              whenLoaded((ledger) => offerCsv(`${table}-${currentDay()}`, ledgerCsv(ledger, table)))
            }
          />
        ))}
      </View>
    </Card>
  );
}
