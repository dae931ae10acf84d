import { LIMITS } from '../values/limits';
import { keysOf } from '../values/objects';
import {
  asSet,
  cents,
  checked,
  choice,
  currency,
  defaultsOf,
  derived,
  distinct,
  flag,
  id,
  list,
  nullable,
  required,
  text,
  timestamp,
  withDefault,
  type Field,
  type RecordFrom,
} from './fields';
import { HISTORY_FIELD } from './history';
import { PAY_TERM_FIELDS } from './pay-terms';

export const TAB_LABELS = {
  dashboard: 'Dashboard',
  jobs: 'Jobs',
  tracker: 'Tracker',
  payouts: 'Payouts',
  settings: 'Settings',
};
export type Tab = keyof typeof TAB_LABELS;
export const TABS = keysOf(TAB_LABELS);

function tabs(label: string): Field<Tab[], 'optional'> {
  const twice = 'Lists a tab twice';
  return distinct(list(label, choice('Tab', TAB_LABELS), TABS.length, twice), twice);
}

export const PROFILE_FIELDS = {
  uid: derived(id('Account ID')),
  name: required(text('Name', LIMITS.name)),
  businessName: nullable(text('Business name', LIMITS.name)),
  email: derived(text('Email', LIMITS.email)),
  companyName: nullable(text('Company name', LIMITS.name)),
  ...PAY_TERM_FIELDS,
  currency: currency('Currency'),
  navOrder: checked(
    withDefault(tabs('Tab order'), TABS),
    (order) => order.length === TABS.length,
    'Must list every tab',
  ),
  hiddenTabs: checked(
    asSet(tabs('Hidden tabs')),
    (hidden) => !hidden.includes('settings'),
    "Settings can't be hidden",
  ),
  notifyPendingPayouts: flag('Pending payouts, on Mondays'),
  notifyDailyLog: flag('Log the day, at 18:00'),
  /** Commission to earn in a month. */
  monthlyGoal: nullable(cents('Monthly goal')),
  createdAt: derived(timestamp('Created')),
  history: HISTORY_FIELD,
};

export type Profile = RecordFrom<typeof PROFILE_FIELDS>;

export function newProfile(owner: Pick<Profile, 'uid' | 'name' | 'email' | 'createdAt'>): Profile {
  return { ...defaultsOf(PROFILE_FIELDS), ...owner };
}
