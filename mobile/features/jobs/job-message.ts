/** How a pasted message reaches a job's form. */
import { readMessage, type MessageValues } from '@tracker/core/documents/messages/read-message';
import type { Job } from '@tracker/core/records/job';
import { isSameTicket } from '@tracker/core/reports/tickets';
import { lockedFields } from '@tracker/core/rules/pay-lock';
import { LIMITS } from '@tracker/core/values/limits';
import type { MoneyFormat } from '@tracker/core/values/money';
import { changedFields, keysOf, omit, pick } from '@tracker/core/values/objects';
import { isDayFirst } from '@tracker/core/values/region';
import { fold } from '@tracker/core/values/text';
import type { Reading } from '@tracker/core/values/typed-number';

import { newId } from '@/services/ids';
import { deviceLocale } from '@/services/locale';
import { currentLedger, readDraft, storeDraft } from '@/store/actions';
import { currentDay } from '@/store/today';

import { textsOf } from '../forms/record-texts';
import { draftName } from '../forms/use-editor';
import { setFields, type Form } from '../forms/use-form';
import { setListed, type JobValues } from './job-form';

/** What the last message put in the form, and what was there before. */
export interface Filled {
  before: Partial<JobValues>;
  after: Partial<JobValues>;
}

export function readPasted(text: string, money: MoneyFormat): Reading<MessageValues> {
  return readMessage(text, {
    ledger: currentLedger(),
    money,
    today: currentDay(),
    isDayFirst: isDayFirst(deviceLocale()),
  });
}

/** Whether text that landed in Client is more than a name or an address. */
export function isWholeMessage(text: string, money: MoneyFormat): boolean {
  const reading = readPasted(text, money);
  if (!reading.ok || text.length > LIMITS.client * 2) return true;
  const { notes: _notes, ...understood } = reading.value;
  return Object.keys(understood).length > 1;
}

export function messageTexts(values: MessageValues, money: MoneyFormat): Partial<JobValues> {
  return textsOf('jobs', values, money, keysOf(values));
}

function withLines(notes: string, added: string = ''): string {
  return [notes, ...added.split('\n').filter((line) => !notes.split('\n').includes(line))]
    .filter(Boolean)
    .join('\n');
}

/** Takes a message out of the form again, except where the user has typed since. */
export function takeBack(form: Form<JobValues>, { before, after }: Filled): void {
  setFields<JobValues>(form, omit(before, Object.keys(changedFields(form.getValues(), after))));
}

function areTwoJobs(a: Partial<JobValues>, b: Partial<JobValues>): boolean {
  if (a.ticket && b.ticket) return !isSameTicket(a.ticket, b.ticket);
  // A closing often gives the street without the town.
  const [one, other] = [fold(a.address ?? ''), fold(b.address ?? '')];
  return !one.startsWith(other) && !other.startsWith(one);
}

/** A message about another job takes the place of the last one. One about the same job adds to it. */
export function fillFromMessage(form: Form<JobValues>, texts: Partial<JobValues>, last?: Filled): Filled {
  const isAnotherJob = last && areTwoJobs(texts, last.after);
  if (isAnotherJob) takeBack(form, last);
  const now = { ...form.getValues() };
  const after = {
    ...texts,
    client: texts.client ?? (now.client.trim() || (texts.address ?? '').slice(0, LIMITS.client)),
    notes: withLines(now.notes, texts.notes),
  };
  setFields(form, after);
  for (const name of keysOf(texts)) setListed(form, 'suggested', name, false);
  const earlier = isAnotherJob ? undefined : last;
  return {
    before: { ...pick(now, keysOf(after)), ...earlier?.before },
    after: { ...earlier?.after, ...after },
  };
}

/** Leaves the typing as a draft of the saved job, whose editor then opens with it. */
export function draftUpdate(job: Job, typed: Partial<JobValues>, pasted: Partial<JobValues>): void {
  const name = draftName('jobs', job.id);
  const draft = readDraft(name);
  const { client = '', ...others } = { ...typed, ...pasted };
  const isStandIn = [typed, pasted].some(({ address = '' }) => address.startsWith(client));
  const notes = withLines(typed.notes ?? '', pasted.notes);
  const values = {
    ...draft?.values,
    ...omit(others, ['ticket', 'notes', ...lockedFields(job)]),
    ...(!isStandIn && { client }),
    ...(notes && { notes: withLines(draft?.values.notes ?? job.notes, notes) }),
  };
  storeDraft(name, { id: newId(), values, seen: draft?.seen ?? job });
}
