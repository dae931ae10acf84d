import { LIMITS } from '../values/limits';
import { choice, derived, id, nullable, percent, required, text, timestamp, type RecordFrom } from './fields';
import { HISTORY_FIELD } from './history';
import { BASIS_LABELS } from './pay-terms';

export const UNTYPED = 'Untyped';

export const JOB_TYPE_FIELDS = {
  id: derived(id('Type ID')),
  name: required(text('Type name', LIMITS.jobTypeName)),
  /** Null, here and in the basis, leaves the choice to the profile's default. */
  commissionRate: nullable(percent("Type's rate")),
  commissionBasis: nullable(choice("Type's basis", BASIS_LABELS)),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

export type JobType = RecordFrom<typeof JOB_TYPE_FIELDS>;

export function jobTypeName(jobTypes: { get(id: string): JobType | undefined }, id: string | null): string {
  return jobTypes.get(id ?? '')?.name ?? UNTYPED;
}
