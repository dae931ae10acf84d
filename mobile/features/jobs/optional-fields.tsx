import { termsOf } from '@tracker/core/records/company';
import type { PayTerms } from '@tracker/core/records/pay-terms';
import { hasFees } from '@tracker/core/rules/job-terms';
import { newJob } from '@tracker/core/rules/jobs';
import { keysOf } from '@tracker/core/values/objects';
import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';

import { useMoney } from '@/components/money-context';
import { Pair } from '@/components/Pair';
import { currentLedger } from '@/store/actions';

import { FormNumber, FormSwitch, FormText, FormTime } from '../forms/fields';
import type { Form } from '../forms/use-form';
import { FeeFields } from '../pay-terms/FeeFields';
import { jobValues, setListed, type JobFieldProps, type JobValues } from './job-form';
import { choiceIn, markTyped } from './job-terms';
import { PaymentFields } from './PaymentFields';

interface OptionalFields {
  /** Whether the job uses them, or its company's terms call for them. `usual` is a new job on those terms. */
  isWanted(values: JobValues, usual: JobValues, terms: PayTerms): boolean;
  Fields(props: JobFieldProps): ReactNode;
}

const anyDiffers =
  (...names: (keyof JobValues)[]) =>
  (values: JobValues, usual: JobValues): boolean =>
    names.some((name) => values[name] !== usual[name]);

/** What a job on a plain percentage doesn't need. */
export const OPTIONAL_FIELDS = {
  contact: {
    isWanted: anyDiffers('ticket', 'phone'),
    Fields: ({ form }) => (
      <Pair>
        <FormText
          form={form}
          of="jobs"
          name="ticket"
          next="phone"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
        <FormText
          form={form}
          of="jobs"
          name="phone"
          inputMode="tel"
          autoComplete="off"
          onEdit={() => setListed(form, 'suggested', 'phone', false)}
        />
      </Pair>
    ),
  },
  time: {
    isWanted: anyDiffers('scheduledTime'),
    Fields: ({ form }) => <FormTime form={form} of="jobs" name="scheduledTime" />,
  },
  payment: {
    isWanted: (values, usual, terms) =>
      terms.keepsCash || hasFees(terms) || anyDiffers('paymentMethod', 'otherPayments', 'tip')(values, usual),
    Fields: PaymentFields,
  },
  companyParts: {
    isWanted: (values, usual, terms) => terms.suppliesParts || anyDiffers('companyParts')(values, usual),
    Fields: ({ form }) => (
      <FormNumber form={form} of="jobs" name="companyParts" hint="From company stock, so not your expense." />
    ),
  },
  reimbursement: {
    isWanted: anyDiffers('materialsReimbursed'),
    Fields: ({ form }) => (
      <FormSwitch
        form={form}
        name="materialsReimbursed"
        label="The company pays back my material cost"
        onEdit={markTyped(form, 'materialsReimbursed')}
      />
    ),
  },
  tax: {
    isWanted: anyDiffers('taxRate', 'tax'),
    Fields: ({ form }) => (
      <Pair>
        <FormNumber
          form={form}
          of="jobs"
          name="taxRate"
          hint="In the total."
          onEdit={markTyped(form, 'taxRate')}
        />
        <FormNumber form={form} of="jobs" name="tax" placeholder="By rate" />
      </Pair>
    ),
  },
  fees: {
    isWanted: anyDiffers('feeRates'),
    Fields: ({ form }) => <FeeFields form={form} onEdit={markTyped(form, 'feeRates')} />,
  },
  cut: {
    isWanted: anyDiffers('share', 'flatPay'),
    Fields: ({ form }) => (
      <Pair>
        <FormNumber form={form} of="jobs" name="share" hint="Of a shared job." />
        <FormNumber form={form} of="jobs" name="flatPay" placeholder="By rate" hint="Replaces the rate." />
      </Pair>
    ),
  },
} satisfies Record<string, OptionalFields>;

export type OptionalName = keyof typeof OPTIONAL_FIELDS;

interface Shown {
  /** In their places in the form. */
  wanted: readonly OptionalName[];
  /** At its foot, once the user has asked for more. */
  others: readonly OptionalName[] | null;
}

/** Fields appear when they come to be wanted, and then never move or go, whatever is typed in them. */
export function useOptionalFields(form: Form<JobValues>): Shown & { showAll(): void } {
  const money = useMoney();
  const wantedNow = useCallback((): OptionalName[] => {
    const [ledger, values] = [currentLedger(), form.getValues()];
    const choice = choiceIn(values);
    const usual = jobValues(newJob(ledger, '', choice), money);
    return keysOf(OPTIONAL_FIELDS).filter((name) =>
      OPTIONAL_FIELDS[name].isWanted(values, usual, termsOf(ledger, choice.companyId)),
    );
  }, [form, money]);
  const [shown, setShown] = useState<Shown>(() => ({ wanted: wantedNow(), others: null }));
  useLayoutEffect(() => {
    if (shown.others) return undefined;
    const check = (): void => {
      const added = wantedNow().filter((name) => !shown.wanted.includes(name));
      if (added.length > 0) setShown({ wanted: [...shown.wanted, ...added], others: null });
    };
    // Several fields change together when a company is picked; only the end of that counts.
    return form.subscribe({ formState: { values: true }, callback: () => queueMicrotask(check) });
  }, [form, shown, wantedNow]);
  return {
    ...shown,
    showAll: () =>
      setShown({ ...shown, others: keysOf(OPTIONAL_FIELDS).filter((name) => !shown.wanted.includes(name)) }),
  };
}
