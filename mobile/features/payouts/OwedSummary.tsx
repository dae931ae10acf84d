import { owedLabel } from '@tracker/core/documents/pay-text';
import type { Ledger } from '@tracker/core/ledger/ledger';
import { companyName, type CompanyId } from '@tracker/core/records/company';
import { balancesIn, type Balance } from '@tracker/core/reports/balances';
import type { PayoutFigures } from '@tracker/core/reports/payout-figures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { useMoney } from '@/components/money-context';
import { Tap } from '@/components/Tap';
import { layout } from '@/styles/theme';

interface OwedSummaryProps {
  ledger: Ledger;
  companyId: CompanyId;
  figures: PayoutFigures;
  onCompany(companyId: CompanyId): void;
  onOpen(): void;
}

/** The answer that Payouts leads with. */
export function OwedSummary({ ledger, companyId, figures, onCompany, onOpen }: OwedSummaryProps): ReactNode {
  const money = useMoney();
  const isSettled = (one: Balance): boolean =>
    one.balance === 0 && !!ledger.companies.get(one.companyId ?? '')?.archived;
  const balances = balancesIn(ledger).sort((a, b) => Number(isSettled(a)) - Number(isSettled(b)));
  const balance = balances.find((one) => one.companyId === companyId)?.balance ?? 0;
  const pending = { label: 'Pending', value: money.format(figures.pending) };
  const paid = { label: 'Paid', value: money.format(figures.paid) };
  const isOneFigure = balance === figures.pending;
  const owed = money.format(Math.abs(balance));
  return (
    <View style={styles.summary}>
      {balances.length > 1 && (
        <ChipRow>
          {balances.map((one) => (
            <Chip
              key={one.companyId}
              label={`${money.format(one.balance)} · ${companyName(ledger, one.companyId)}`}
              isSelected={one.companyId === companyId}
              onPress={() => onCompany(one.companyId)}
            />
          ))}
        </ChipRow>
      )}
      <View style={[layout.gutters, styles.figures]}>
        <View {...(isOneFigure && { role: 'group', 'aria-label': `${pending.label}: ${pending.value}` })}>
          <Tap aria-label={`${owedLabel(balance)}: ${owed}`} onPress={onOpen}>
            <AppText variant="secondary" tone="quiet">
              {owedLabel(balance)}
            </AppText>
            <View style={layout.row}>
              <AppText variant="title" tone={balance < 0 ? 'bad' : 'brand'} maxFontSizeMultiplier={1.2}>
                {owed}
              </AppText>
              <Icon name="chevron-forward" size={18} tone="quiet" />
            </View>
          </Tap>
        </View>
        <View>
          {(isOneFigure ? [paid] : [pending, paid]).map(({ label, value }) => (
            <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.total}>
              <AppText variant="secondary" tone="quiet">
                {label}
              </AppText>
              <AppText variant="label">{value}</AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingTop: 8 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: 12,
  },
  total: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline', gap: 8 },
});
