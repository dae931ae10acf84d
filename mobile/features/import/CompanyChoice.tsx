import type { CompanyId } from '@tracker/core/records/company';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/ChoiceField';
import { useLedger } from '@/store/hooks';

import { companyChoices } from '../pay-terms/CompanyField';

/** Shown only to someone with a second company. */
export function CompanyChoice({
  value,
  onChange,
}: {
  value: CompanyId;
  onChange(id: CompanyId): void;
}): ReactNode {
  const choices = companyChoices(useLedger());
  return (
    choices.length > 1 && (
      <ChoiceField
        label="Work for"
        choices={choices}
        value={value ?? ''}
        onChange={(id) => onChange(id || null)}
      />
    )
  );
}
