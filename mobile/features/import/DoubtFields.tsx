import { readDay, type DateOrder } from '@tracker/core/imports/dates';
import { readHundredths, readRate } from '@tracker/core/imports/numbers';
import { isOwnExport } from '@tracker/core/imports/own-export';
import type { Cell } from '@tracker/core/imports/sheets';
import { formatDay } from '@tracker/core/values/days';
import { fromKeys } from '@tracker/core/values/objects';
import type { ReactNode } from 'react';

import { Field } from '@/components/Field';
import { useMoney } from '@/components/money-context';
import { Segments } from '@/components/Segments';
import { SwitchRow } from '@/components/SwitchRow';

import type { Reading } from './use-reading';

interface MeaningsProps<T extends string> {
  cell: Cell;
  labels: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

function Meanings<T extends string>({ cell, ...choice }: MeaningsProps<T>): ReactNode {
  const label = `“${cell}” means`;
  return (
    <Field label={label}>
      <Segments label={label} {...choice} />
    </Field>
  );
}

/** Shows one of the file's own cells both ways, wherever the file doesn't settle which is meant. */
export function DoubtFields({
  source,
  doubts: { date, year, amount, rate, undated },
  choose,
}: Reading): ReactNode {
  const money = useMoney();
  const { table, layout, today, units } = source;
  const inWords = (cell: Cell, order: DateOrder, yearsBack: number = layout.yearsBack): string => {
    const day = readDay(cell, order, today, yearsBack);
    return day ? formatDay(day, 'MMMM d, yyyy') : 'no date';
  };
  return (
    <>
      {date !== undefined && (
        <Meanings
          cell={date}
          labels={fromKeys(['monthFirst', 'dayFirst'] as const, (order) => inWords(date, order))}
          value={layout.dateOrder}
          onChange={(dateOrder) => choose({ dateOrder })}
        />
      )}
      {year !== undefined && (
        <Meanings
          cell={year}
          labels={fromKeys(['0', '1', '2'], (back) => inWords(year, layout.dateOrder, Number(back)))}
          value={String(layout.yearsBack)}
          onChange={(back) => choose({ yearsBack: Number(back) })}
        />
      )}
      {undated !== undefined && (
        <SwitchRow
          label="A row with no date takes the one above"
          isOn={layout.datesCarryDown}
          onChange={(datesCarryDown) => choose({ datesCarryDown })}
        />
      )}
      {amount !== undefined && (
        <Meanings
          cell={amount}
          labels={fromKeys(['.', ','] as const, (mark) =>
            money.format(readHundredths(amount, mark, units) ?? 0),
          )}
          value={layout.decimalMark}
          onChange={(decimalMark) => choose({ decimalMark })}
        />
      )}
      {rate !== undefined && (
        <Meanings
          cell={rate}
          labels={fromKeys(
            ['fraction', 'percent'],
            (way) => `${money.rateText(readRate(rate, way === 'fraction') ?? 0)}%`,
          )}
          value={layout.ratesAreFractions ? 'fraction' : 'percent'}
          onChange={(way) => choose({ ratesAreFractions: way === 'fraction' })}
        />
      )}
      {layout.columns.tip !== undefined && !isOwnExport(table) && (
        <SwitchRow
          label="Total and commission include the tip"
          isOn={layout.includesTip}
          onChange={(includesTip) => choose({ includesTip })}
        />
      )}
    </>
  );
}
