import type { ChangesPage, Session } from '@tracker/core/api';
import type { Changes } from '@tracker/core/changes';
import {
  COLLECTIONS,
  COMMISSION_BASES,
  ENTRY_KINDS,
  JOB_STATUSES,
  PAYOUT_STATUSES,
  TABS,
  type Collection,
  type Profile,
  type RecordOf,
} from '@tracker/core/records';
import type { ErrorBody } from '@tracker/core/refusal';
import { z } from 'zod';

// These describe the replies for the OpenAPI document. The compiler holds them to core's types.

const id = z.string();
const cents = z.int().describe('Cents');
const rate = z.number().describe('Percent');
const day = z.iso.date();
const instant = z.iso.datetime();
const basis = z.enum(COMMISSION_BASES);

const profile = z
  .strictObject({
    uid: id,
    name: z.string(),
    businessName: z.string().nullable(),
    email: z.string(),
    defaultRate: rate,
    defaultBasis: basis,
    currency: z.string(),
    navOrder: z.array(z.enum(TABS)),
    hiddenTabs: z.array(z.enum(TABS)),
    notifyPendingPayouts: z.boolean(),
    notifyDailyLog: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'Profile' }) satisfies z.ZodType<Profile>;

export const RECORD_SCHEMAS = {
  profile,
  jobTypes: z
    .strictObject({
      id,
      name: z.string(),
      commissionRate: rate.nullable(),
      commissionBasis: basis.nullable(),
      createdAt: instant,
    })
    .meta({ id: 'JobType' }),
  jobs: z
    .strictObject({
      id,
      client: z.string(),
      address: z.string(),
      jobTypeId: id.nullable(),
      status: z.enum(JOB_STATUSES),
      scheduledDate: day,
      completedDate: day.nullable(),
      completedAt: instant.nullable(),
      total: cents,
      materialCost: cents,
      otherCost: cents,
      commissionBasis: basis,
      commissionRate: rate,
      commissionAmount: cents,
      payoutStatus: z.enum(PAYOUT_STATUSES),
      payoutId: id.nullable(),
      notes: z.string(),
      createdAt: instant,
      updatedAt: instant,
      revision: z.int(),
    })
    .meta({ id: 'Job' }),
  entries: z
    .strictObject({
      id,
      date: day,
      kind: z.enum(ENTRY_KINDS),
      category: z.string(),
      amount: cents,
      note: z.string(),
      source: z.enum(['manual', 'job']),
      jobId: id.nullable(),
      createdAt: instant,
    })
    .meta({ id: 'Entry' }),
  payouts: z
    .strictObject({
      id,
      paidDate: day,
      jobIds: z.array(id),
      amount: cents,
      note: z.string(),
      createdAt: instant,
    })
    .meta({ id: 'Payout' }),
} satisfies { profile: unknown } & { [C in Collection]: z.ZodType<RecordOf[C]> };

export const changesSchema = z
  .strictObject({
    profile: profile.optional(),
    jobTypes: z.array(RECORD_SCHEMAS.jobTypes),
    jobs: z.array(RECORD_SCHEMAS.jobs),
    entries: z.array(RECORD_SCHEMAS.entries),
    payouts: z.array(RECORD_SCHEMAS.payouts),
    deleted: z.record(z.enum(COLLECTIONS), z.array(id)),
  })
  .meta({ id: 'Changes' }) satisfies z.ZodType<Changes>;

export const changesPageSchema = changesSchema.extend({
  next: z.string(),
  more: z.boolean(),
  progress: z.number().min(0).max(1),
}) satisfies z.ZodType<ChangesPage>;

export const sessionSchema = z.strictObject({ token: z.string(), profile }) satisfies z.ZodType<Session>;

export const acknowledgementSchema = z.strictObject({ message: z.string().optional() });

export const errorSchema = z
  .strictObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' }) satisfies z.ZodType<ErrorBody>;
