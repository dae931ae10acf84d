import { differingValues } from '@tracker/core/documents/differences';
import { jobOf, type Finding } from '@tracker/core/imports/comparison';
import type { Job } from '@tracker/core/records/job';
import { editableOf } from '@tracker/core/sync/write';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ComparisonRows } from '@/components/ComparisonRows';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { toast } from '@/components/toast-messages';
import { newId } from '@/services/ids';
import { createRecord, updateRecord } from '@/store/record-actions';
import { layout } from '@/styles/theme';

import { useStack } from '../routes';
import { jobDetail, Line } from './Line';

interface FindingLineProps {
  finding: Finding;
  /** Whether the finding's row is that job. */
  onAnswer(jobId: string, isSame: boolean): void;
}

async function takeTheirs(mine: Job, theirs: Job): Promise<void> {
  await updateRecord('jobs', mine, editableOf('jobs', theirs));
  toast('Job changed', {
    action: () => updateRecord('jobs', theirs, editableOf('jobs', mine)),
    done: 'Job changed back',
  });
}

export function FindingLine({ finding, onAnswer }: FindingLineProps): ReactNode {
  const money = useMoney();
  const navigation = useStack();
  const [idToAdd] = useState(newId);
  const { kind, mine, theirs, row, amount } = finding;
  const job = jobOf(finding);
  const takesBack = theirs !== undefined && Math.min(theirs.total, theirs.commissionAmount) < 0;
  const inFull = (one: Job): string => [one.client, jobDetail(one), money.format(one.total)].join('\n');
  const action = (label: string, onPress: () => void): ReactNode => (
    <Button label={label} spokenLabel={`${label}: ${job.client}`} kind="outline" small onPress={onPress} />
  );

  async function add(): Promise<void> {
    onAnswer(idToAdd, true);
    await createRecord('jobs', idToAdd, editableOf('jobs', job));
    toast('Job added');
  }

  return (
    <Line
      title={job.client}
      detail={jobDetail(job)}
      figure={money.signed(amount)}
      underFigure={row && `Row ${row.number}`}
      tone={amount < 0 ? 'bad' : 'plain'}
    >
      {mine && theirs && (
        <ComparisonRows
          headings={['Mine', "Office's"]}
          rows={
            finding.listed
              ? [{ label: 'Job', values: [inFull(mine), inFull(finding.listed)] }]
              : differingValues(finding, money)
          }
        />
      )}
      {mine?.payoutStatus === 'paid' && (
        <AppText variant="caption" tone="quiet">
          You have marked this job paid.
        </AppText>
      )}
      {takesBack && (
        <AppText variant="caption" tone="quiet">
          The office takes money back here. If you agree, add an adjustment in Payouts.
        </AppText>
      )}
      <View style={layout.wrap}>
        {kind === 'doubtful' && action('Same job', () => onAnswer(job.id, true))}
        {kind === 'doubtful' && action('Not the same', () => onAnswer(job.id, false))}
        {kind === 'unlogged' && !takesBack && action('Add job', () => reportFailure(add()))}
        {kind === 'differs' &&
          theirs &&
          !takesBack &&
          job.payoutStatus !== 'paid' &&
          action('Take their figures', () => reportFailure(takeTheirs(job, theirs)))}
        {mine &&
          kind !== 'doubtful' &&
          action('Open', () => navigation.navigate('jobEditor', { id: mine.id }))}
      </View>
    </Line>
  );
}
