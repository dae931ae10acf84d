import type { Job } from '@tracker/core/records/job';
import { jobsOfPayout } from '@tracker/core/reports/payout-figures';
import { formatDay } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { List } from '@/components/List';
import { useMoney } from '@/components/money-context';
import { Screen } from '@/components/Screen';
import { ValueRows } from '@/components/ValueRows';
import { MissingRecord } from '@/features/forms/MissingRecord';
import { EditPayoutSheet } from '@/features/payouts/EditPayoutSheet';
import { offerStatement } from '@/features/payouts/offer-statement';
import { EarningRow } from '@/features/payouts/payout-rows';
import { revert } from '@/features/payouts/revert';
import type { ScreenProps } from '@/features/routes';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

export function PayoutScreen({ route, navigation }: ScreenProps<'payout'>): ReactNode {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const payout = ledger.payouts.get(route.params.id);
  const jobs = useMemo(() => (payout ? jobsOfPayout(ledger, payout) : []), [ledger, payout]);
  const rowsUpTo = useCallback(() => jobs.map((job) => ({ type: 'job', key: job.id, job })), [jobs]);
  if (!payout) return <MissingRecord noun="Payout" />;

  const revertJobs = (job?: Job): void =>
    reportFailure(revert(payout, job).then((isGone) => isGone && navigation.goBack()));
  const header = (
    <View style={styles.header}>
      <Card>
        <ValueRows
          rows={[
            { label: 'Amount', value: money.format(payout.amount), tone: 'brand' },
            { label: 'Paid on', value: formatDay(payout.paidDate) },
            { label: 'Jobs', value: formatCount(jobs.length) },
            ...(payout.note ? [{ label: 'Note', value: payout.note }] : []),
          ]}
        />
        <View style={layout.row}>
          <Button label="Edit" kind="outline" small style={layout.grow} onPress={() => setIsEditing(true)} />
          <Button
            label="Revert all"
            kind="dangerOutline"
            small
            style={layout.grow}
            onPress={() => revertJobs()}
          />
        </View>
      </Card>
    </View>
  );

  return (
    <Screen
      title="Payout"
      onBack={navigation.goBack}
      actions={
        <Button
          label="Statement"
          icon="document-text-outline"
          small
          onPress={() => offerStatement(jobs, money, payout)}
        />
      }
    >
      <List
        header={header}
        rowsUpTo={rowsUpTo}
        renderRow={({ job }) => (
          <EarningRow
            {...{ job, today }}
            onPress={() => navigation.navigate('jobEditor', { id: job.id })}
            trailing={
              <Button
                label={`Revert ${job.client}`}
                icon="arrow-undo-outline"
                iconOnly
                kind="text"
                onPress={() => revertJobs(job)}
              />
            }
          />
        )}
      />
      {isEditing && <EditPayoutSheet payout={payout} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SIZE.gutter, paddingTop: 16, paddingBottom: 10 },
});
