import type { Ledger } from '@tracker/core/ledger';
import type { JobType } from '@tracker/core/records';
import { remembered } from '@tracker/core/shelf';

import type { Choices } from '@/components/ChoiceField';

const collator = new Intl.Collator(undefined, { numeric: true });

export const typesByName = remembered((jobTypes: Ledger['jobTypes']): readonly JobType[] =>
  [...jobTypes.values()].sort((a, b) => collator.compare(a.name, b.name)),
);

export function typeChoices(jobTypes: Ledger['jobTypes']): Choices {
  return typesByName(jobTypes).map(({ id, name }) => [id, name]);
}
