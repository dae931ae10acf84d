import { z } from 'zod';

import { CURRENCIES } from './currencies';
import { LIMITS } from './limits';
import { COMMISSION_BASES, ENTRY_KINDS, JOB_STATUSES, TABS } from './records';
import { formatCount } from './text';

// PostgreSQL can't hold a NUL, and half a surrogate pair turns into another character in UTF-8.
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

export function text(max: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined ? 'Required' : 'Must be text') })
    .trim()
    .max(max, `Use at most ${formatCount(max)} characters`)
    .refine((value) => !UNSTORABLE.test(value), "Contains a character that can't be stored");
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, 'Required');
}

export const idSchema = z.guid('Must be a UUID').toLowerCase();

export const daySchema = z.iso
  .date({ error: 'Must be a real date, as YYYY-MM-DD', abort: true })
  .refine((day) => day >= LIMITS.firstDay && day <= LIMITS.lastDay, 'Must be between 1970 and 2199');

export const momentSchema = z.iso
  .datetime({ offset: true, error: 'Must be a time with its offset, like 2026-01-31T21:30:00-08:00' })
  .max(40)
  .refine((moment) => daySchema.safeParse(moment.slice(0, 10)).success, 'Must be between 1970 and 2199');

const cents = z
  .int('Must be a whole number of cents')
  .min(0, "Can't be negative")
  .max(LIMITS.amount, "Can't be more than 10,000,000.00");

const rate = z
  .number('Must be a number')
  .min(0, "Can't be negative")
  .max(LIMITS.rate, "Can't be more than 100%")
  .refine((value) => Math.round(value * 100) / 100 === value, 'Use at most two decimals');

const basis = z.enum(COMMISSION_BASES);
const tabs = z.array(z.enum(TABS)).refine((list) => new Set(list).size === list.length, 'Lists a tab twice');

const profileFields = z.strictObject({
  name: requiredText(LIMITS.name),
  businessName: text(LIMITS.name).nullable(),
  defaultRate: rate,
  defaultBasis: basis,
  currency: text(LIMITS.name)
    .toUpperCase()
    .refine((code) => CURRENCIES.includes(code), 'Use a three-letter currency code, such as USD'),
  navOrder: tabs.refine((list) => list.length === TABS.length, 'Must list every tab'),
  hiddenTabs: tabs.refine((list) => !list.includes('settings'), "Settings can't be hidden"),
  notifyPendingPayouts: z.boolean(),
  notifyDailyLog: z.boolean(),
});

const jobTypeFields = z.strictObject({
  name: requiredText(LIMITS.jobTypeName),
  commissionRate: rate.nullable(),
  commissionBasis: basis.nullable(),
});

const jobFields = z.strictObject({
  client: requiredText(LIMITS.client),
  address: text(LIMITS.address),
  jobTypeId: idSchema.nullable(),
  status: z.enum(JOB_STATUSES),
  scheduledDate: daySchema,
  completedDate: daySchema.nullable(),
  total: cents,
  materialCost: cents,
  otherCost: cents,
  commissionBasis: basis,
  commissionRate: rate,
  notes: text(LIMITS.jobNotes),
});

const entryFields = z.strictObject({
  date: daySchema,
  kind: z.enum(ENTRY_KINDS),
  category: requiredText(LIMITS.category),
  amount: cents,
  note: text(LIMITS.note),
});

const payoutFields = z.strictObject({ paidDate: daySchema, note: text(LIMITS.note) });

const payoutJobIds = z
  .array(z.unknown())
  .min(1, 'Select at least one job')
  // Checked before the ids, so that an overlong list is refused without reading it.
  .max(LIMITS.jobsInPayout, `One payout holds at most ${formatCount(LIMITS.jobsInPayout)} jobs`)
  .pipe(z.array(idSchema))
  .refine((ids) => new Set(ids).size === ids.length, 'Lists a job twice');

const nothing = z.strictObject({});

/** What each command may carry. Derived fields are absent, so sending one is refused by name. */
export const BODY_SCHEMAS = {
  'profile.update': profileFields.partial(),
  'jobType.create': jobTypeFields.partial({ commissionRate: true, commissionBasis: true }),
  'jobType.update': jobTypeFields.partial(),
  'jobType.delete': nothing,
  'job.create': jobFields.partial().extend({ client: jobFields.shape.client }),
  'job.update': jobFields.partial(),
  'job.delete': nothing,
  /** With `payoutId`, a job that has since moved to another payout stays paid. */
  'job.revertPayout': z.strictObject({ payoutId: idSchema.optional() }),
  'entry.create': entryFields.partial({ date: true, note: true }),
  'entry.update': entryFields.partial(),
  'entry.delete': nothing,
  'payout.create': payoutFields.partial({ note: true }).extend({ jobIds: payoutJobIds }),
  'payout.update': payoutFields.partial(),
  'payout.delete': nothing,
};
