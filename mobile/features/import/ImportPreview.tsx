import type { ColumnName, ImportKind } from '@tracker/core/imports/headings';
import { suggestKind } from '@tracker/core/imports/layout';
import type { Plan } from '@tracker/core/imports/plan';
import { planEntries, suggestPlainKind } from '@tracker/core/imports/plan-entries';
import { planJobs, saysWhatIsPaid } from '@tracker/core/imports/plan-jobs';
import { termsOf, type CompanyId } from '@tracker/core/records/company';
import { KIND_LABELS, type EntryKind } from '@tracker/core/records/entry';
import { lastPaidDay } from '@tracker/core/reports/pay-periods';
import type { Day } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useCallback, useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Band } from '@/components/Band';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Panes } from '@/components/Panes';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { SwitchRow } from '@/components/SwitchRow';
import { useLedger } from '@/store/hooks';

import { CompanyChoice } from './CompanyChoice';
import { FileCard, type FileProps } from './FileCard';
import { LeftOutCard } from './LeftOutCard';
import { countOf, PlanCard } from './PlanCard';
import { useReading } from './use-reading';
import { useSteps } from './use-steps';

const KINDS = { jobs: 'Jobs', entries: 'Log entries' };
const NEEDS: Record<ImportKind, ColumnName[][]> = {
  jobs: [
    ['date', 'scheduledDate'],
    ['total', 'commission', 'cash', 'card', 'check'],
  ],
  entries: [['date'], ['amount', 'income', 'expense']],
};

export function ImportPreview({
  file,
  onFile,
  onImport,
}: FileProps & { onImport(kind: ImportKind, plan: Plan): void }): ReactNode {
  const ledger = useLedger();
  const [kind, setKind] = useState(suggestKind(file.table));
  const reading = useReading(file.table, kind);
  const { source } = reading;
  const {
    today,
    layout: { columns },
  } = source;
  const [companyId, setCompany] = useState<CompanyId>(null);
  const [isAnyPaid, setIsAnyPaid] = useState(true);
  const [chosenDay, setDay] = useState<Day>();
  const [chosenKind, setPlainKind] = useState<EntryKind>();

  const { paySchedule } = termsOf(ledger, companyId);
  const paidThrough = chosenDay ?? lastPaidDay(paySchedule, today);
  const plainKind = chosenKind ?? suggestPlainKind(source);
  const { result: plan, isWorking } = useSteps<Plan>(
    useCallback(
      () =>
        kind === 'jobs'
          ? planJobs(source, ledger, { companyId, paidThrough: isAnyPaid ? paidThrough : null })
          : planEntries(source, ledger, plainKind),
      [kind, source, ledger, companyId, isAnyPaid, paidThrough, plainKind],
    ),
  );
  const faults = plan?.leftOut.filter(({ isFault }) => isFault).length ?? 0;
  const count = plan?.records.length ?? 0;

  const choices = (
    <>
      <FileCard {...{ file, onFile, reading }} needs={NEEDS[kind]}>
        <Segments<ImportKind> label="The rows are" labels={KINDS} value={kind} onChange={setKind} />
        {kind === 'jobs' && columns.company === undefined && (
          <CompanyChoice value={companyId} onChange={setCompany} />
        )}
        {columns.amount !== undefined && columns.kind === undefined && (
          <Field label="An amount with no minus is">
            <Segments<EntryKind>
              label="An amount with no minus is"
              labels={KIND_LABELS}
              value={plainKind}
              onChange={setPlainKind}
            />
          </Field>
        )}
      </FileCard>
      {kind === 'jobs' && !saysWhatIsPaid(source) && (
        <Card>
          <SwitchRow label="Some of it is already paid" isOn={isAnyPaid} onChange={setIsAnyPaid} />
          {isAnyPaid && (
            <DateField
              label="Paid through"
              hint="Later jobs come in as owed to you."
              latest={today}
              value={paidThrough}
              onChange={setDay}
            />
          )}
        </Card>
      )}
    </>
  );
  const footer = (
    <Band isFooter>
      {faults > 0 && (
        <AppText
          variant="caption"
          tone="bad"
        >{`${counted(faults, 'row')} can't be read. See the end of the page.`}</AppText>
      )}
      <Button
        label={isWorking ? 'Reading' : `Import ${countOf(count, kind)}`}
        busy={isWorking}
        disabled={!isWorking && (count === 0 || (isAnyPaid && !paidThrough))}
        onPress={() => plan && onImport(kind, plan)}
      />
    </Band>
  );
  return (
    <Screen title="Import" onBack={() => onFile(undefined)} footer={footer}>
      <Page>
        <Panes aside={choices}>
          {plan &&
            (count > 0 ? (
              <PlanCard plan={plan} kind={kind} />
            ) : (
              <Notice signal="brand" message="Nothing new to import." />
            ))}
          {plan && <LeftOutCard leftOut={plan.leftOut} />}
        </Panes>
      </Page>
    </Screen>
  );
}
