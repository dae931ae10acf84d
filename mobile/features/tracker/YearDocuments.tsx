import { yearCsv, yearPage } from '@tracker/core/documents/year-documents';
import { yearSummary } from '@tracker/core/reports/year-summary';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { offerPage } from '@/components/offer-page';
import { offerCsv } from '@/services/documents';

import { whenLoaded } from '../sync/when-loaded';

export function YearDocuments({ year }: { year: number }): ReactNode {
  const money = useMoney();
  return (
    <>
      <Button
        label="PDF"
        spokenLabel="Year summary as PDF"
        kind="text"
        small
        icon="document-text-outline"
        onPress={() =>
          whenLoaded((ledger) => offerPage(yearPage(yearSummary(ledger, year), ledger.profile, money)))
        }
      />
      <Button
        label="CSV"
        spokenLabel="Year summary as CSV"
        icon="download-outline"
        kind="text"
        small
        onPress={() =>
          whenLoaded((ledger) =>
            offerCsv(`summary-${year}`, yearCsv(yearSummary(ledger, year), money.distanceUnit)),
          )
        }
      />
    </>
  );
}
