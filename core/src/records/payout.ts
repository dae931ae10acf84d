import { LIMITS } from '../values/limits';
import { formatCount } from '../values/text';
import {
  cents,
  checked,
  day,
  derived,
  distinct,
  fixed,
  id,
  list,
  required,
  text,
  timestamp,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';

const TOO_MANY_JOBS = `One payout holds at most ${formatCount(LIMITS.jobsInPayout)} jobs`;
const jobIds = distinct(
  list('Jobs', id('Job', 'jobs'), LIMITS.jobsInPayout, TOO_MANY_JOBS),
  'Lists a job twice',
);

export const PAYOUT_FIELDS = {
  id: derived(id('Payout ID')),
  paidDate: required(day('Paid on')),
  note: text('Note', LIMITS.note),
  jobIds: fixed(checked(jobIds, (ids) => ids.length > 0, 'Select at least one job')),
  amount: derived(cents('Amount')),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

export type Payout = RecordFrom<typeof PAYOUT_FIELDS>;
