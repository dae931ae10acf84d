import { headingKey, type Columns, type ImportKind } from '@tracker/core/imports/headings';
import { suggestColumns, suggestLayout, type Doubts, type Layout } from '@tracker/core/imports/layout';
import { idFrom } from '@tracker/core/imports/plan';
import type { Source } from '@tracker/core/imports/rows';
import type { Table } from '@tracker/core/imports/tables';
import { useMemo, useState } from 'react';

import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { deviceLocale } from '@/services/locale';
import { currentLedger } from '@/store/actions';
import { setPreferences, usePreference } from '@/store/preferences';
import { useToday } from '@/store/today';

export interface Reading {
  kind: ImportKind;
  source: Source;
  doubts: Doubts;
  setColumns(columns: Columns): void;
  choose(choice: Partial<Layout>): void;
}

/** How the table is read: as suggested, or as the user chose for these headings, now or before. */
export function useReading(table: Table, kind: ImportKind): Reading {
  const today = useToday();
  const { symbol } = useMoney();
  const remembered = usePreference('importColumns');
  // Preferences outlive a sign-out, so they hold none of the file's words.
  const key = idFrom([kind, ...table.headings.map(headingKey)].join());
  const columns = remembered[key];
  const [chosen, setChosen] = useState<Partial<Layout>>({});
  const suggested = useMemo(
    () => suggestLayout(table, columns ?? suggestColumns(table, kind, currentLedger()), deviceLocale()),
    [table, kind, columns],
  );
  const source = useMemo(
    () => ({
      table,
      today,
      layout: { ...suggested, ...chosen },
      units: [currentLedger().profile.currency, symbol],
    }),
    [table, today, suggested, chosen, symbol],
  );
  return {
    kind,
    source,
    doubts: suggested.doubts,
    setColumns: (changed) =>
      reportFailure(setPreferences({ importColumns: { ...remembered, [key]: changed } })),
    choose: (choice) => setChosen({ ...chosen, ...choice }),
  };
}
