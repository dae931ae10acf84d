import {
  ADJUSTMENT_LABELS,
  adjustmentName,
  type Adjustment,
  type AdjustmentKind,
} from '@tracker/core/records/adjustment';
import { jobDate, jobPlace, type Job } from '@tracker/core/records/job';
import { LOCKED_ONCE_PAID } from '@tracker/core/rules/adjustments';
import { formatDay } from '@tracker/core/values/days';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { useAppState } from '@/store/hooks';
import { currentDay } from '@/store/today';

import { DeleteButton } from '../forms/DeleteButton';
import { EditorScreen } from '../forms/EditorScreen';
import { FormChoice, FormDate, FormNumber, FormText } from '../forms/fields';
import { LockedFields } from '../forms/locked-fields';
import { textsOf, textsSchema, type Texts } from '../forms/record-texts';
import { useEditor } from '../forms/use-editor';
import { setFields, type Form } from '../forms/use-form';
import { PaidNotice } from '../jobs/PaidNotice';
import { CompanyField } from '../pay-terms/CompanyField';
import type { StackRoutes } from '../routes';
import { AdjustmentLabel, USUAL_LABELS } from './AdjustmentLabel';

interface AdjustmentFormProps extends Omit<StackRoutes['adjustmentEditor'], 'id'> {
  /** Absent for a new adjustment. */
  adjustment?: Adjustment;
  isDeleted: boolean;
}

type AdjustmentValues = Texts<'adjustments'>;

const MEANINGS: Record<AdjustmentKind, string> = {
  extra: 'Pay on top of your commission. You are owed more.',
  deduction: 'Taken off your pay. You are owed less.',
  advance: 'Money that you got before payday. You are owed less.',
  handover: "Customers' cash that you gave to the office. You are owed more.",
};

/** What an adjustment from a job usually is. */
export function usualAdjustment(job: Job): Partial<Adjustment> & Pick<Adjustment, 'label'> {
  if (job.status === 'cancelled') return { kind: 'extra', label: 'Trip fee' };
  return job.payoutId
    ? { kind: 'deduction', label: 'Chargeback', amount: job.commissionAmount }
    : { kind: 'extra', label: '' };
}

export function AdjustmentForm({ adjustment, jobId, companyId, ...props }: AdjustmentFormProps): ReactNode {
  const money = useMoney();
  const schema = useMemo(() => textsSchema('adjustments', money), [money]);
  const job = useAppState((state) => state.ledger.jobs.get(adjustment?.jobId ?? jobId ?? ''));
  const textsFor = (source?: Adjustment): AdjustmentValues => {
    const origin = job ? { ...usualAdjustment(job), jobId: job.id, companyId: job.companyId } : { companyId };
    return textsOf('adjustments', source ?? { kind: 'extra', date: currentDay(), ...origin }, money);
  };
  const editor = useEditor({
    ...props,
    type: 'adjustments',
    record: adjustment,
    textsFor,
    schema,
    origin: (jobId ?? companyId) ? { name: `for/${jobId ?? companyId}` } : undefined,
  });
  const { form } = editor;
  const isPaid = !!adjustment?.payoutId && !props.isDeleted;
  return (
    <EditorScreen editor={editor}>
      {adjustment?.payoutId && <PaidNotice payoutId={adjustment.payoutId} />}
      {job && (
        <Notice
          signal="brand"
          icon="link"
          message={`For the job for ${job.client}`}
          detail={[formatDay(jobDate(job)), jobPlace(job)].filter(Boolean).join(' · ')}
        />
      )}
      <LockedFields value={isPaid ? LOCKED_ONCE_PAID : []}>
        <KindField form={form} />
        <FormNumber form={form} of="adjustments" name="amount" next="label" />
        <LabelField form={form} />
        <FormDate form={form} of="adjustments" name="date" />
        <CompanyField form={form} of="adjustments" />
        <FormText form={form} of="adjustments" name="note" multiline />
      </LockedFields>
      {adjustment && !props.isDeleted && (
        <DeleteButton
          collection="adjustments"
          record={adjustment}
          message={`${adjustmentName(adjustment)}, ${money.format(adjustment.amount)}, is removed for good.`}
          onDeleted={editor.close}
        />
      )}
    </EditorScreen>
  );
}

function KindField({ form }: { form: Form<AdjustmentValues> }): ReactNode {
  const kind = useWatch({ control: form.control, name: 'kind' }) as AdjustmentKind;
  // "Trip fee" is no kind of deduction, but a label of the user's own stays.
  const dropUsualLabel = (): void =>
    setFields(form, USUAL_LABELS[kind].includes(form.getValues('label')) ? { label: '' } : {});
  return (
    <FormChoice
      form={form}
      of="adjustments"
      name="kind"
      choices={Object.entries(ADJUSTMENT_LABELS)}
      hint={MEANINGS[kind]}
      onEdit={dropUsualLabel}
    />
  );
}

function LabelField({ form }: { form: Form<AdjustmentValues> }): ReactNode {
  return (
    <AdjustmentLabel form={form} kind={useWatch({ control: form.control, name: 'kind' }) as AdjustmentKind} />
  );
}
