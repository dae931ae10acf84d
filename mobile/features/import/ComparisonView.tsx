import {
  comparedSums,
  differencesPage,
  differencesText,
  findingGroups,
} from '@tracker/core/documents/differences';
import {
  compare,
  listedPayday,
  readOfficeList,
  suggestPeriod,
  type Comparison,
  type Scope,
} from '@tracker/core/imports/comparison';
import { pairKey, type Answers } from '@tracker/core/imports/matching';
import type { Ledger } from '@tracker/core/ledger/ledger';
import { termsOf, type CompanyId } from '@tracker/core/records/company';
import type { DayRange } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Band } from '@/components/Band';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { offerPage } from '@/components/offer-page';
import { offerText } from '@/components/offer-text';
import { Page } from '@/components/Page';
import { Pair } from '@/components/Pair';
import { Panes } from '@/components/Panes';
import { Screen } from '@/components/Screen';
import { ValueRows } from '@/components/ValueRows';
import { useLedger } from '@/store/hooks';

import { MarkPaidSheet } from '../payouts/MarkPaidSheet';
import { CompanyChoice } from './CompanyChoice';
import { FileCard, type FileProps } from './FileCard';
import { FindingLine } from './FindingLine';
import { FirstFew } from './FirstFew';
import { LeftOutCard } from './LeftOutCard';
import { useReading } from './use-reading';
import { useSteps } from './use-steps';

function Verdict({
  comparison,
  ledger,
  scope,
}: {
  comparison: Comparison;
  ledger: Ledger;
  scope: Scope;
}): ReactNode {
  const money = useMoney();
  const { findings, mine, theirs } = comparison;
  const agreeing = findings.filter(({ kind }) => kind === 'agrees').length;
  const gap = `The office's list is ${money.format(Math.abs(theirs - mine))} ${theirs < mine ? 'short' : 'over'}`;
  return (
    <Card
      title={theirs === mine ? 'The sums agree' : gap}
      description={`Commission, without tips. Jobs that agree: ${agreeing} of ${findings.length}.`}
    >
      <ValueRows rows={comparedSums(comparison, money).map(([label, value]) => ({ label, value }))} />
      {agreeing < findings.length && (
        <Pair>
          <Button
            label="Share PDF"
            kind="outline"
            small
            onPress={() => offerPage(differencesPage(comparison, ledger, scope, money))}
          />
          <Button
            label="Share text"
            kind="outline"
            small
            onPress={() => offerText('Differences', differencesText(comparison, ledger, scope, money))}
          />
        </Pair>
      )}
    </Card>
  );
}

export function ComparisonView({
  file,
  onFile,
  firstCompany,
}: FileProps & { firstCompany: CompanyId }): ReactNode {
  const ledger = useLedger();
  const reading = useReading(file.table, 'jobs');
  const { source } = reading;
  const { today } = source;
  const { result: list } = useSteps(useCallback(() => readOfficeList(source), [source]));
  const [companyId, setCompany] = useState(ledger.companies.has(firstCompany ?? '') ? firstCompany : null);
  const [chosenDays, setDays] = useState<Partial<DayRange>>({});
  const [answers, setAnswers] = useState<Answers>(new Map());
  const [payday, setPayday] = useState<ReturnType<typeof listedPayday>>();
  const closeSheet = useCallback(() => setPayday(undefined), []);

  const { paySchedule } = termsOf(ledger, companyId);
  const scope = useMemo(
    () => ({
      companyId,
      today,
      period: { ...suggestPeriod(list?.period, paySchedule, today), ...chosenDays },
    }),
    [companyId, today, list, paySchedule, chosenDays],
  );
  const { from, to } = scope.period;
  const isPeriod = from !== '' && from <= to;
  const comparison = useMemo(
    () => (list && isPeriod ? compare(list, ledger, scope, answers) : undefined),
    [list, isPeriod, ledger, scope, answers],
  );
  const questions = comparison?.findings.filter(({ kind }) => kind === 'doubtful').length ?? 0;
  const unpaid = comparison && listedPayday(comparison);

  const choices = (
    <FileCard {...{ file, onFile, reading }} needs={[['total', 'commission', 'cash', 'card', 'check']]}>
      <CompanyChoice value={companyId} onChange={setCompany} />
      <DateField label="Period from" value={from} onChange={(day) => setDays({ ...chosenDays, from: day })} />
      <DateField
        label="Through"
        value={to}
        error={isPeriod ? undefined : 'Choose a first and a last day, in that order'}
        onChange={(day) => setDays({ ...chosenDays, to: day })}
      />
    </FileCard>
  );
  const footer = unpaid && unpaid.items.length > 0 && (
    <Band isFooter>
      <Button
        label={
          questions > 0
            ? `${counted(questions, 'match', 'matches')} to check first`
            : `Mark ${counted(unpaid.items.length, 'listed job')} paid`
        }
        disabled={questions > 0}
        onPress={() => setPayday(unpaid)}
      />
    </Band>
  );
  return (
    <Screen title="Compare" onBack={() => onFile(undefined)} footer={footer}>
      <Page>
        <Panes aside={choices}>
          {comparison && (
            <>
              <Notice
                signal="waiting"
                message={
                  list?.leftOut.some(({ isFault }) => isFault)
                    ? "Some rows can't be read and aren't counted. They are listed at the end."
                    : null
                }
              />
              <Notice
                signal="brand"
                message={
                  comparison.outside > 0
                    ? `Outside this period, and not counted: ${counted(comparison.outside, 'row')}.`
                    : null
                }
              />
              <Verdict {...{ comparison, ledger, scope }} />
              {findingGroups(comparison).map(({ heading, findings }) => (
                <Card key={heading} title={heading}>
                  <FirstFew items={findings} count={20}>
                    {(finding) => (
                      <FindingLine
                        key={finding.key}
                        finding={finding}
                        onAnswer={(jobId, isSame) =>
                          setAnswers(new Map(answers).set(pairKey(finding.line ?? -1, jobId), isSame))
                        }
                      />
                    )}
                  </FirstFew>
                </Card>
              ))}
            </>
          )}
          {list && <LeftOutCard leftOut={list.leftOut} />}
        </Panes>
      </Page>
      {payday && (
        <MarkPaidSheet
          {...{ ledger, today, companyId }}
          items={payday.items}
          listedAmount={payday.received}
          onPaid={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
