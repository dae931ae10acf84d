import { jobDate, type Job } from '@tracker/core/records/job';
import { searchJobs, type JobFilter } from '@tracker/core/reports/job-search';
import { describeDay, type Day } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/EmptyState';
import { reportFailure } from '@/components/errors';
import { FigureStrip } from '@/components/Figure';
import { List, ListHeading } from '@/components/List';
import { useMoney } from '@/components/money-context';
import { syncNow } from '@/store/actions';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { completeJob, needsPrice } from './job-actions';
import { JobMenu, type JobMenuProps } from './JobMenu';
import { JobRow } from './JobRow';
import { NoJobsYet } from './NoJobsYet';

type Row = { key: string } & ({ type: 'day'; day: Day } | { type: 'job'; job: Job });

interface JobListProps {
  query: string;
  filter: JobFilter;
  onShowAll(): void;
}

function groupedByDay(jobs: readonly Job[]): Row[] {
  return jobs.flatMap((job, index): Row[] => {
    const row: Row = { type: 'job', key: job.id, job };
    const before = jobs[index - 1];
    const day = jobDate(job);
    return before && jobDate(before) === day ? [row] : [{ type: 'day', key: day, day }, row];
  });
}

export const JobList = memo(function JobList({ query, filter, onShowAll }: JobListProps): ReactNode {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [menu, setMenu] = useState<Pick<JobMenuProps, 'job' | 'asksPrice'>>();
  const openMenu = useCallback((job: Job) => setMenu({ job }), []);
  const complete = useCallback(
    (job: Job) =>
      needsPrice(job) ? setMenu({ job, asksPrice: true }) : reportFailure(completeJob(job, money)),
    [money],
  );
  const matches = useMemo(() => searchJobs(ledger, query, filter, today), [ledger, query, filter, today]);
  const rowsUpTo = useCallback((count: number) => groupedByDay(matches.newest(count)), [matches]);
  if (ledger.jobs.size === 0) return <NoJobsYet />;

  const { jobs, total, commission } = matches.figures;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <FigureStrip
        figures={[
          { label: jobs === 1 ? 'Job' : 'Jobs', value: formatCount(jobs) },
          { label: 'Total', value: money.format(total) },
          { label: 'Commission', value: money.format(commission) },
        ]}
      />
      <List
        resetKey={JSON.stringify([query, filter])}
        rowsUpTo={rowsUpTo}
        renderRow={(row) =>
          row.type === 'day' ? (
            <ListHeading title={describeDay(row.day, today)} />
          ) : (
            <JobRow job={row.job} onMenu={openMenu} onComplete={complete} />
          )
        }
        empty={
          <EmptyState
            icon="search-outline"
            title="Nothing matches"
            hint="Try fewer words, or take a filter off."
            action={{ label: 'Show all jobs', kind: 'outline', onPress: onShowAll }}
          />
        }
        onRefresh={syncNow}
      />
      {menu && <JobMenu {...menu} onComplete={complete} onClose={() => setMenu(undefined)} />}
    </GestureHandlerRootView>
  );
});
