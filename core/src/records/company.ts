import { LIMITS } from '../values/limits';
import { derived, flag, id, required, text, timestamp, type RecordFrom } from './fields';
import { HISTORY_FIELD } from './history';
import { PAY_TERM_FIELDS, type PayTerms } from './pay-terms';
import type { Profile } from './profile';

/** A company besides the main one, whose terms are in the profile and whose id is null. */
export const COMPANY_FIELDS = {
  id: derived(id('Company ID')),
  name: required(text('Company name', LIMITS.name)),
  ...PAY_TERM_FIELDS,
  usesTypeRates: flag("Uses job types' rates"),
  archived: flag('Archived'),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

export type Company = RecordFrom<typeof COMPANY_FIELDS>;
export type CompanyId = string | null;

export interface Companies {
  profile: Profile;
  companies: { get(id: string): Company | undefined };
}

export function termsOf(
  { profile, companies }: Companies,
  companyId: CompanyId,
): PayTerms & Pick<Company, 'usesTypeRates'> {
  return companies.get(companyId ?? '') ?? { ...profile, usesTypeRates: true };
}

export function companyName({ profile, companies }: Companies, companyId: CompanyId): string {
  if (companyId === null) return profile.companyName ?? profile.businessName ?? 'Main company';
  return companies.get(companyId)?.name ?? 'A deleted company';
}
