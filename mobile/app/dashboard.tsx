import { jobDate, type Job } from '@tracker/core/records/job';
import { searchJobs, type JobFilter } from '@tracker/core/reports/job-search';
import { recentJobs } from '@tracker/core/reports/recent-jobs';
import { describeDay, type Day } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NextFrame } from '@/components/NextFrame';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { MonthCards, SummaryCards } from '@/features/dashboard/DashboardFigures';
import { ThisMonth } from '@/features/dashboard/ThisMonth';
import { JobCard } from '@/features/jobs/JobCard';
import { NoJobsYet } from '@/features/jobs/NoJobsYet';
import { TermsOffer } from '@/features/pay-terms/TermsOffer';
import { NEW, useStack } from '@/features/routes';
import { syncNow } from '@/store/actions';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';

const OPEN_TODAY: JobFilter = { status: 'open', dates: 'today' };
const MOST_OPEN = 20;

/** With `today`, each job shows its date. */
function JobSection({ title, jobs, today }: { title: string; jobs: readonly Job[]; today?: Day }): ReactNode {
  return (
    jobs.length > 0 && (
      <>
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
        <View role="group" aria-label={title} style={styles.jobs}>
          {jobs.map((job) => (
            <JobCard key={job.id} job={job} day={today && describeDay(jobDate(job), today)} />
          ))}
        </View>
      </>
    )
  );
}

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
        {(recent.length > 0 || !!ledger.profile.monthlyGoal) && <ThisMonth ledger={ledger} today={today} />}
        <SummaryCards ledger={ledger} />
        {recent.length === 0 ? (
          <NoJobsYet />
        ) : (
          <NextFrame>
            <JobSection
              title="Open today"
              jobs={searchJobs(ledger, '', OPEN_TODAY, today).newest(MOST_OPEN)}
            />
            <MonthCards ledger={ledger} today={today} />
            <JobSection title="Recent jobs" jobs={recent} today={today} />
          </NextFrame>
        )}
        <TermsOffer ledger={ledger} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ jobs: { marginTop: -10 } });
