import type { Ledger } from '@tracker/core/ledger/ledger';
import { typesByName } from '@tracker/core/reports/by-name';

import type { Choices } from '@/components/ChoiceField';

export function typeChoices(jobTypes: Ledger['jobTypes']): Choices {
  return typesByName(jobTypes).map(({ id, name }) => [id, name]);
}
