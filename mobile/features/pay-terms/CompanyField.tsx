import type { Ledger } from '@tracker/core/ledger/ledger';
import { companyName, type Company } from '@tracker/core/records/company';
import { companiesByName } from '@tracker/core/reports/by-name';
import { findNamesake } from '@tracker/core/rules/context';
import { useEffect, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';

import { ChoiceField, type Choices } from '@/components/ChoiceField';
import { useAppState } from '@/store/hooks';

import { useBinding, type Bound } from '../forms/use-binding';
import type { FormValues } from '../forms/use-form';
import { useLastSeen } from '../forms/use-last-seen';

export function companyChoices(ledger: Ledger, isShown: (company: Company) => boolean = () => true): Choices {
  const others = companiesByName(ledger.companies).filter(isShown);
  return [['', companyName(ledger, null)], ...others.map(({ id, name }) => [id, name] as const)];
}

/** Shown only to someone with a second company. */
export function CompanyField<V extends FormValues & { companyId: string }>(
  bound: Omit<Bound<V>, 'name'>,
): ReactNode {
  const ledger = useAppState((state) => state.ledger);
  const binding = useBinding({ ...bound, name: 'companyId' as Path<V> });
  const { value, onChange } = binding;
  const company = ledger.companies.get(value);
  const namesake = findNamesake(ledger.companies, useLastSeen(company)?.name);
  // Another device added it too, and the two have become one.
  useEffect(() => {
    if (value && !company && namesake) onChange(namesake.id);
  });
  const choices = companyChoices(ledger, ({ id, archived }) => !archived || id === value);
  const gone: Choices = value && !company ? [[value, companyName(ledger, value)]] : [];
  return choices.length + gone.length > 1 && <ChoiceField {...binding} choices={[...choices, ...gone]} />;
}
