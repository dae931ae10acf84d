import { recentJobs } from '@tracker/core/reports/recent-jobs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NextFrame } from '@/components/NextFrame';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { MonthCards, SummaryCards } from '@/features/dashboard/DashboardFigures';
import { JobCard } from '@/features/jobs/JobCard';
import { NoJobsYet } from '@/features/jobs/NoJobsYet';
import { TermsOffer } from '@/features/pay-terms/TermsOffer';
import { NEW, useStack } from '@/features/routes';
import { syncNow } from '@/store/actions';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';

export function DashboardScreen(): ReactNode {
  const navigation = useStack();
  const ledger = useLedger();
  const today = useToday();
  const recent = recentJobs(ledger);
  const actions = (
    <>
      <Button
        label="Analytics"
        icon="stats-chart"
        iconOnly
        kind="outline"
        onPress={() => navigation.navigate('analytics')}
      />
      <Button
        label="Add job"
        icon="add"
        iconOnly
        onPress={() => navigation.navigate('jobEditor', { id: NEW })}
      />
    </>
  );
  return (
    <Screen
      isTab
      title={ledger.profile.name}
      overline={ledger.profile.businessName ?? 'Dashboard'}
      actions={actions}
    >
      <Page onRefresh={syncNow}>
        <SummaryCards ledger={ledger} />
        {recent.length === 0 ? (
          <NoJobsYet />
        ) : (
          <NextFrame>
            <MonthCards ledger={ledger} today={today} />
            <AppText role="heading" aria-level={2} variant="section">
              Recent jobs
            </AppText>
            <View style={styles.recent}>
              {recent.map((job) => (
                <JobCard key={job.id} job={job} />
              ))}
            </View>
          </NextFrame>
        )}
        <TermsOffer ledger={ledger} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ recent: { marginTop: -10 } });
