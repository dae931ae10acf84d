import { COMPANY_FIELDS, type Company } from '@tracker/core/records/company';
import { defaultsOf } from '@tracker/core/records/fields';
import { OF_COMPANY } from '@tracker/core/rules/companies';
import { useMemo, type ReactNode } from 'react';

import { useMoney } from '@/components/money-context';
import { useLedger } from '@/store/hooks';

import { DeleteButton } from '../forms/DeleteButton';
import { EditorScreen } from '../forms/EditorScreen';
import { FormSwitch, FormText } from '../forms/fields';
import { textsOf, textsSchema } from '../forms/record-texts';
import { useEditor } from '../forms/use-editor';
import { ExampleJob } from './ExampleJob';
import { TermsQuestions, type TermsValues } from './TermsQuestions';

interface CompanyFormProps {
  /** Absent for a new company. */
  company?: Company;
  isDeleted: boolean;
  refusedKey?: string;
}

export function CompanyForm({ company, ...props }: CompanyFormProps): ReactNode {
  const money = useMoney();
  const ledger = useLedger();
  const schema = useMemo(() => textsSchema('companies', money), [money]);
  const textsFor = (source: Company = defaultsOf(COMPANY_FIELDS)): TermsValues =>
    textsOf('companies', source, money);
  const editor = useEditor({ ...props, type: 'companies', record: company, textsFor, schema });
  const { form } = editor;
  const isInUse = useMemo(
    () =>
      OF_COMPANY.some((collection) =>
        ledger[collection].values().some(({ companyId }) => companyId === company?.id),
      ),
    [ledger, company],
  );
  return (
    <EditorScreen editor={editor} footer={<ExampleJob form={form} />}>
      <FormText form={form} of="companies" name="name" autoFocus={editor.isBlank} autoCapitalize="words" />
      <TermsQuestions form={form}>
        <FormSwitch form={form} name="usesTypeRates" label="A job type's own rate applies here too" />
      </TermsQuestions>
      {company && <FormSwitch form={form} name="archived" label="Archived: not offered for new jobs" />}
      {company && !props.isDeleted && !isInUse && (
        <DeleteButton
          collection="companies"
          record={company}
          message={`${company.name} has no jobs or payouts.`}
          onDeleted={editor.close}
        />
      )}
    </EditorScreen>
  );
}
