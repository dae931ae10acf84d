import { headingKey, type Columns, type ImportKind } from '@tracker/core/imports/headings';
import { suggestColumns, suggestLayout, type Doubts, type Layout } from '@tracker/core/imports/layout';
import { idFrom } from '@tracker/core/imports/plan';
import type { Source } from '@tracker/core/imports/rows';
import type { Table } from '@tracker/core/imports/tables';
import { useMemo } from 'react';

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
  const choices = usePreference('importChoices');
  const chosen = choices[key];
  const layout = useMemo(
    () =>
      suggestLayout(table, columns ?? suggestColumns(table, kind, currentLedger()), deviceLocale(), chosen),
    [table, kind, columns, chosen],
  );
  const source = useMemo(
    () => ({
      table,
      today,
      layout,
      units: [currentLedger().profile.currency, symbol],
    }),
    [table, today, layout, symbol],
  );
  return {
    kind,
    source,
    doubts: layout.doubts,
    setColumns: (changed) =>
      reportFailure(setPreferences({ importColumns: { ...remembered, [key]: changed } })),
    choose: (choice) =>
      reportFailure(setPreferences({ importChoices: { ...choices, [key]: { ...chosen, ...choice } } })),
  };
}
