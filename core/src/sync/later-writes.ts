/** What a refusal means for the writes that were made on top of the refused one. */
import isEqual from 'fast-deep-equal';

import { withInput } from '../records/fields';
import { JOB_FIELDS } from '../records/job';
import { recordTypeOf } from '../rules/commands';
import { findRecord } from '../rules/context';
import { isSamePay, payOf } from '../rules/pay';
import { pick, type Values } from '../values/objects';
import type { QueueEdit } from './queue-edit';
import { review } from './review';
import { HELD, recordKeyOf, type Write } from './write';

/** Where another device had saved the same value, the next edit of that field was made without knowing it. */
function passOnSeen(edit: QueueEdit, { command }: Write, later: readonly Write[]): void {
  const { seen = {} } = command;
  const body: Values = command.body;
  const current: Values = findRecord(edit.records, recordTypeOf(command.type), command.id) ?? {};
  let agreed = Object.keys(seen).filter((name) => name in body && isEqual(body[name], current[name]));
  for (const write of later.filter((one) => recordKeyOf(one.command) === recordKeyOf(command))) {
    const own = write.command.seen ?? {};
    const passed = {
      ...own,
      ...pick(
        seen,
        agreed.filter((name) => name in own),
      ),
    };
    if (!isEqual(passed, own)) edit.rewrite(write, { ...write.command, seen: passed });
    agreed = agreed.filter((name) => !(name in own));
  }
}

/** A payout would lock the job at the other device's figures before the user has chosen. */
function holdPayouts(edit: QueueEdit, write: Write, later: readonly Write[]): void {
  const job = edit.records.jobs.get(write.command.id);
  const {
    state,
    commands: [mine],
  } = review(write, edit.records);
  if (!job || state !== 'clash' || mine?.type !== 'job.update') return;
  if (isSamePay(job, payOf(withInput(job, mine.body, JOB_FIELDS)))) return;
  for (const payout of later) {
    const { type, body } = payout.command;
    if (type === 'payout.create' && body.jobIds?.includes(job.id))
      edit.refuse(payout, { code: HELD.waits, message: '' });
  }
}

export function adjustLaterWrites(edit: QueueEdit, refused: Write, later: readonly Write[]): void {
  passOnSeen(edit, refused, later);
  holdPayouts(edit, refused, later);
}
