import type { Ledger } from '@tracker/core/ledger/ledger';
import { loggedDays } from '@tracker/core/reports/daily-log';
import { formatDay, isInRange, weekRange, type Day, type DayRange } from '@tracker/core/values/days';
import type { Cents } from '@tracker/core/values/money';
import { daysIn } from '@tracker/core/values/periods';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useMoney } from '@/components/money-context';
import { Tap } from '@/components/Tap';
import { layout, themed, useContentWidth } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

interface MonthCalendarProps {
  ledger: Ledger;
  month: DayRange;
  today: Day;
  onOpenDay(day: Day): void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function MonthCalendar({ ledger, month, today, onOpenDay }: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const nets = new Map(loggedDays(ledger, month).map(({ day, totals }) => [day, totals.net]));
  const days = daysIn({ from: weekRange(month.from).from, to: weekRange(month.to).to });
  return (
    <View role="group" aria-label="Net by day" style={styles.grid}>
      {WEEKDAYS.map((name) => (
        <AppText
          key={name}
          aria-hidden
          variant="badge"
          tone="quiet"
          allowFontScaling={false}
          style={styles.slot}
        >
          {name}
        </AppText>
      ))}
      {days.map((day, index) => (
        <View key={index} style={styles.slot}>
          {isInRange(day, month) && (
            <DayCell {...{ day, today }} net={nets.get(day)} onPress={() => onOpenDay(day)} />
          )}
        </View>
      ))}
      <AppText variant="caption" tone="quiet" style={styles.key}>
        Each day&apos;s net.
      </AppText>
    </View>
  );
}

function DayCell({
  day,
  today,
  net,
  onPress,
}: {
  day: Day;
  today: Day;
  net?: Cents;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  const cellWidth = useContentWidth() / 7 - 6;
  // The symbol is left to the strip above; a cell has room for whole units alone.
  const rounded =
    net !== undefined && Math.abs(net) >= 100 && Math.abs(net) < 10_000 ? Math.round(net / 100) * 100 : net;
  const figure =
    rounded === undefined ? '' : money.compact(rounded).replace(money.symbol, '').replace(/\s/g, '');
  return (
    <Tap
      aria-label={`${formatDay(day, 'EEEE, MMMM d')}: ${net === undefined ? 'nothing logged' : `net ${money.format(net)}`}`}
      onPress={onPress}
      style={[styles.cell, net !== undefined && styles.logged, day === today && styles.today]}
    >
      <AppText
        variant="badge"
        tone={net === undefined ? 'quiet' : 'plain'}
        allowFontScaling={false}
        style={layout.centered}
      >
        {Number(day.slice(8))}
      </AppText>
      <AppText
        variant="badge"
        tone={(net ?? 0) < 0 ? 'bad' : 'good'}
        allowFontScaling={false}
        style={[layout.centered, { fontSize: Math.min(12, cellWidth / (0.58 * Math.max(figure.length, 1))) }]}
      >
        {figure || ' '}
      </AppText>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12 },
  slot: { width: '14.28%', padding: 1, textAlign: 'center' },
  cell: {
    justifyContent: 'center',
    minHeight: SIZE.target,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  logged: { backgroundColor: palette.tint.quiet, borderColor: palette.hairline },
  today: { borderWidth: 2, borderColor: palette.mark.brand },
  key: { width: '100%', marginTop: 8, textAlign: 'center' },
}));
