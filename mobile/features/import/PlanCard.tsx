import type { ImportKind } from '@tracker/core/imports/headings';
import type { Plan } from '@tracker/core/imports/plan';
import { countedAs, ENTRY_KINDS, KIND_LABELS, type Entry } from '@tracker/core/records/entry';
import { STATUS_LABELS, type Job } from '@tracker/core/records/job';
import { commissionSum, dueSum } from '@tracker/core/rules/payouts';
import { formatDay } from '@tracker/core/values/days';
import { sumOf } from '@tracker/core/values/lists';
import type { MoneyFormat } from '@tracker/core/values/money';
import { counted } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { FigureData } from '@/components/Figure';
import { useMoney } from '@/components/money-context';
import { ValueRows } from '@/components/ValueRows';

import { FirstFew } from './FirstFew';
import { jobDetail, Line } from './Line';

const NEW_NAMES = { 'jobType.create': 'New job types', 'company.create': 'New companies' };

export function countOf(count: number, kind: ImportKind): string {
  return counted(count, kind === 'jobs' ? 'job' : 'entry');
}

function sumsOf({ records, commands }: Plan, money: MoneyFormat): FigureData[] {
  const entries = records.filter((record) => 'category' in record).map(countedAs);
  if (entries.length > 0) {
    return ENTRY_KINDS.map((kind) => ({
      label: KIND_LABELS[kind],
      value: money.format(sumOf(entries, (entry) => (entry.kind === kind ? entry.amount : 0))),
    }));
  }
  const done = records.filter((record) => 'client' in record).filter((job) => job.status === 'completed');
  const payouts = commands.filter((command) => command.type === 'payout.create');
  const paid = new Set(payouts.flatMap(({ body }) => body.jobIds));
  return [
    { label: 'Completed work', value: money.format(sumOf(done, (job) => job.total)) },
    { label: 'Commission', value: money.format(commissionSum(done)) },
    ...(paid.size > 0
      ? [
          {
            label: 'Already paid',
            value: `${counted(paid.size, 'job')} in ${counted(payouts.length, 'payout')}`,
          },
        ]
      : []),
    {
      label: 'Still owed',
      value: money.format(dueSum(done.filter(({ id }) => !paid.has(id)))),
      tone: 'brand',
    },
  ];
}

function RecordLine({ record }: { record: Job | Entry }): ReactNode {
  const money = useMoney();
  if ('category' in record) {
    const { category, date, note, amount, kind } = record;
    return (
      <Line
        title={category}
        detail={[formatDay(date), note].filter(Boolean).join(' · ')}
        figure={money.format(amount)}
        underFigure={KIND_LABELS[kind]}
      />
    );
  }
  const figure =
    record.status === 'completed' ? money.format(record.commissionAmount) : STATUS_LABELS[record.status];
  return (
    <Line
      title={record.client}
      detail={jobDetail(record)}
      figure={figure}
      underFigure={`of ${money.format(record.total)}`}
    />
  );
}

export function PlanCard({ plan, kind }: { plan: Plan; kind: ImportKind }): ReactNode {
  const money = useMoney();
  const { records, commands } = plan;
  const jobs = records.filter((record) => 'client' in record);
  const flat = jobs.filter((job) => job.flatPay !== null).length;
  const free = jobs.filter((job) => job.status === 'completed' && job.total === 0).length;
  const notes = Object.entries(NEW_NAMES).flatMap(([type, label]) => {
    const names = commands.flatMap((one) => (one.type === type && 'name' in one.body ? [one.body.name] : []));
    return names.length > 0 ? [`${label}: ${names.join(', ')}`] : [];
  });
  if (free > 0) notes.push(`On ${counted(free, 'completed job')}, the total is empty or 0.`);
  if (flat > 0) notes.push(`On ${counted(flat, 'job')}, the file's commission is kept as flat pay.`);
  return (
    <Card title={`${countOf(records.length, kind)} to import`}>
      <ValueRows rows={sumsOf(plan, money)} />
      {notes.map((note) => (
        <AppText key={note} variant="caption" tone="quiet" numberOfLines={4}>
          {note}
        </AppText>
      ))}
      <FirstFew items={records} count={5}>
        {(record) => <RecordLine key={record.id} record={record} />}
      </FirstFew>
    </Card>
  );
}
