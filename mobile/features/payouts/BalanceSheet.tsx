import { owedLabel } from '@tracker/core/documents/pay-text';
import { owedStatement, partLines } from '@tracker/core/documents/statement';
import type { Ledger } from '@tracker/core/ledger/ledger';
import type { CompanyId } from '@tracker/core/records/company';
import type { Payout } from '@tracker/core/records/payout';
import { balanceOf, owingIn } from '@tracker/core/reports/balances';
import { newestPayouts } from '@tracker/core/reports/payout-figures';
import { paydayBody, writeOffId } from '@tracker/core/rules/payday';
import type { Day } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Sheet } from '@/components/Sheet';
import { ValueRows } from '@/components/ValueRows';
import { layout } from '@/styles/theme';

import { NEW, useStack } from '../routes';
import { recordPayout } from './payout-actions';

interface BalanceSheetProps {
  ledger: Ledger;
  companyId: CompanyId;
  today: Day;
  onPayment(): void;
  onClose(): void;
}

/** What is owed, part by part. */
export function BalanceSheet({ ledger, companyId, today, onPayment, onClose }: BalanceSheetProps): ReactNode {
  const money = useMoney();
  const statement = owedStatement(ledger, companyId, today);
  const { balance, carried } = balanceOf(companyId, owingIn(ledger));

  const [newest] = newestPayouts(ledger, companyId);

  async function writeOff(last: Payout): Promise<void> {
    onClose();
    const body = paydayBody({ companyId, items: [], carried, received: 0, acceptAs: 'Written off' });
    await recordPayout(
      writeOffId(ledger, last),
      { ...body, paidDate: today, note: 'Written off' },
      `${money.format(Math.abs(carried))} written off`,
    );
  }

  return (
    <Sheet title={statement.company || 'What is owed'} onClose={onClose}>
      <ValueRows
        rows={[
          ...partLines(statement).map(({ label, amount }) => ({ label, value: money.format(amount) })),
          {
            label: owedLabel(balance),
            value: money.format(Math.abs(balance)),
            tone: balance < 0 ? 'bad' : 'brand',
          },
        ]}
      />
      <View style={layout.tightStack}>
        <AddAdjustmentButton companyId={companyId} kind="outline" />
        <Button label="Record a payment with no jobs" kind="outline" small onPress={onPayment} />
        {newest && carried !== 0 && (
          <Button
            label={`Write off the ${money.format(Math.abs(carried))} carried`}
            kind="dangerOutline"
            small
            onPress={() => reportFailure(writeOff(newest))}
          />
        )}
      </View>
    </Sheet>
  );
}

export function AddAdjustmentButton({
  companyId,
  kind,
}: { companyId: CompanyId } & Pick<ButtonProps, 'kind'>): ReactNode {
  const navigation = useStack();
  return (
    <Button
      label="Add adjustment"
      icon="add"
      kind={kind}
      small
      onPress={() => navigation.navigate('adjustmentEditor', { id: NEW, ...(companyId && { companyId }) })}
    />
  );
}
