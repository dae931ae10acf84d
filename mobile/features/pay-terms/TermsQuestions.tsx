import { BASIS_LABELS, type PayTerms } from '@tracker/core/records/pay-terms';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Pair } from '@/components/Pair';

import { FormChoice, FormNumber, FormSwitch } from '../forms/fields';
import type { Form, FormValues } from '../forms/use-form';
import { FeeFields } from './FeeFields';
import { ScheduleFields } from './ScheduleFields';

/** The profile's form and a company's both have these. */
export type TermsValues = FormValues & Record<keyof PayTerms, string>;

export function TermsQuestions({
  form,
  children,
}: {
  form: Form<TermsValues>;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <Card title="What is your cut?" description="These answers fill in new jobs. Saved jobs don't change.">
        <Pair>
          <FormNumber form={form} of="profile" name="defaultRate" />
          <FormChoice form={form} of="profile" name="defaultBasis" choices={Object.entries(BASIS_LABELS)} />
        </Pair>
        {children}
      </Card>
      <Card title="What comes off before your cut?">
        <FormNumber form={form} of="profile" name="taxRate" hint="If your job totals include tax." />
        <FeeFields form={form} />
      </Card>
      <Card title="Who holds the cash and buys the parts?">
        <FormSwitch form={form} name="keepsCash" label="I keep customers' cash until payday" />
        <FormSwitch form={form} name="materialsReimbursed" label="The company pays back parts that I buy" />
        <FormSwitch form={form} name="suppliesParts" label="I take parts from company stock" />
      </Card>
      <Card title="When is payday?">
        <ScheduleFields form={form} />
      </Card>
    </>
  );
}
