/** How writes come to be listed under "Not synced", and how they leave it. */
import type { Ledger } from '../ledger/ledger';
import { changesOf } from '../records/changes';
import { definitionOf, referencesIn } from '../records/collections';
import { recordKey, withStamp } from '../records/history';
import { CHANGED_ELSEWHERE, clashingFields } from '../rules/clashes';
import { recordTypeOf, verbOf, type Command } from '../rules/commands';
import { findRecord } from '../rules/context';
import type { Moment } from '../values/days';
import { pick, type Values } from '../values/objects';
import { notFound, type ErrorBody } from '../values/refusal';
import { recordsBehind } from './cards';
import { putBackRank } from './lost';
import { cardKeysOf, mergeByRecord } from './merge';
import type { QueueEdit } from './queue-edit';
import { isDone, review } from './review';
import { ASK, settle, type Settlement } from './settle';
import { attemptOf, cardKeyOf, commandFor, HELD, recordKeyOf, type Attempt, type Write } from './write';

// What the server says when another device got there first.
const RACES = [CHANGED_ELSEWHERE, 'not_found', 'id_taken', 'name_taken', 'refused_earlier'];
const MOST_RETRIES = 3;

export function isLost(write: Write): boolean {
  return write.refusal?.code === HELD.lost;
}

function settleCard({ cards, records }: QueueEdit, card: Write): Settlement {
  // A link to a lost record seems to have nothing to do, until that record is back.
  const awaited = cards
    .awaitedBy(card, records)
    .filter((other) => other.command.restores || !isDone(card, records));
  const mustWait = cards.waitsForLost(card) || awaited.length > 0;
  const settlement = mustWait ? ASK : settle(card, records);
  // An edit made on the user's behalf would overrule what another card says of the same fields.
  const isCrowded = [...settlement.commands, settlement.leftover?.command].some(
    (command) =>
      command &&
      verbOf(command.type) === 'update' &&
      cardKeyOf(command) !== cardKeyOf(card.command) &&
      cards.get(cardKeyOf(command)),
  );
  return isCrowded ? ASK : settlement;
}

function carryOut(edit: QueueEdit, card: Write, { commands, leftover }: Settlement, inPlaceOf?: Write): void {
  if (leftover) edit.hold(leftover, { code: CHANGED_ELSEWHERE, message: '' });
  edit.send(commands, card, inPlaceOf);
}

/** The user deleted a record that the server has lost, so there is nothing to put back but the deletion. */
function takeDeletionOfLost(edit: QueueEdit, write: Write): boolean {
  const { type, id, restores } = write.command;
  const lost = edit.cards.about(recordKeyOf(write.command)).find(isLost);
  if (!lost?.record || restores || verbOf(type) !== 'delete' || !isDone(write, edit.records)) return false;
  if (clashingFields(recordTypeOf(type), lost.record, write.command.seen ?? {}).length > 0) return false;
  const history = withStamp(lost.record.history, write.key);
  const deletion = {
    ...write,
    command: commandFor(recordTypeOf(type), 'delete', id, {}, { restores: { history } }),
  };
  edit.send(review(deletion, edit.records).commands, write, write);
  edit.close(lost);
  takeDelivered(edit, [write]);
  return true;
}

/** The server refused a waiting write. `edit` is on the server's records as they are now. */
export function takeRefusal(
  edit: QueueEdit,
  write: Write,
  refusal: ErrorBody,
  later: readonly Write[],
): void {
  if (takeDeletionOfLost(edit, write)) return;
  const key = cardKeyOf(write.command);
  const earlier = edit.cards.get(key);
  const card = mergeByRecord([...(earlier ? [earlier] : []), { ...write, refusal }]).get(key) as Write;
  const isSetAside = earlier?.refusal?.code === HELD.setAside;
  const isUnderstood = RACES.includes(refusal.code) || review(card, edit.records).state === 'blocked';
  // What it links to was set aside and is on its way again, so the link mustn't be dropped.
  const [, ...needed] = recordsBehind(write.command);
  const isEarly = later.some(
    ({ command }) => verbOf(command.type) === 'create' && needed.includes(recordKeyOf(command)),
  );
  const mayRetry = !isSetAside && !isEarly && isUnderstood && (write.retries ?? 0) < MOST_RETRIES;
  const settlement = mayRetry || (!isEarly && isDone(card, edit.records)) ? settleCard(edit, card) : ASK;
  if (settlement.needsUser) edit.refuse(write, refusal);
  else {
    edit.close(card);
    takeDelivered(edit, [write]);
  }
  if ((write.retries ?? 0) < MOST_RETRIES) carryOut(edit, card, settlement, write);
}

export function takeDelivered(edit: QueueEdit, writes: readonly Write[]): void {
  for (const write of writes) {
    if (cardKeysOf(write).some((key) => edit.cards.get(key)))
      edit.refuse(write, { code: HELD.overrules, message: '' });
    else edit.removed.push(write);
  }
}

/** Drops the cards that have nothing left to do. */
export function closeFinished(edit: QueueEdit): void {
  for (const card of edit.cards.all().filter((one) => isDone(one, edit.records))) {
    const settlement = settleCard(edit, card);
    carryOut(edit, card, settlement);
    if (!settlement.needsUser) edit.close(card);
  }
}

/** Keeps each record that another device deleted while one of these writes can't do without it. */
export function holdNeededRecords(
  edit: QueueEdit,
  waiting: readonly Write[],
  before: Ledger,
  now: Moment,
): void {
  const needed = [...waiting, ...edit.cards.all()].flatMap(({ command, refusal }) => {
    const type = recordTypeOf(command.type);
    // A waiting write may have been undone by a later one.
    const values = refusal ? command.body : (findRecord(before, type, command.id) ?? {});
    return referencesIn(type, pick<Values, string>(values, Object.keys(command.body))).filter(
      ({ isLoose }) => !isLoose && command.type !== 'job.revertPayout',
    );
  });
  for (const [key, { to, id }] of new Map(needed.map((one) => [recordKey(one.to, one.id), one]))) {
    const record = before[to].get(id);
    if (!record || !edit.records.tombstones.get(key) || edit.cards.get(key)) continue;
    const attempt = attemptOf(commandFor(to, 'update', id, {}), now, before, changesOf({ [to]: [record] }));
    edit.hold(attempt, notFound(definitionOf(to).noun));
  }
}

export function holdLost(edit: QueueEdit, lost: readonly Attempt[]): void {
  const missing = new Set(
    lost.flatMap(({ command }) => (verbOf(command.type) === 'create' ? recordKeyOf(command) : [])),
  );
  for (const attempt of lost) {
    const needsAnother = recordsBehind(attempt.command).some((key) => missing.has(key));
    if (!needsAnother && isDone(attempt, edit.records))
      edit.send(review(attempt, edit.records).commands, attempt);
    else edit.hold(attempt, { code: HELD.lost, message: '' });
  }
}

/** For a write that the server keeps failing on, so that those behind it can go. */
export function setAside(edit: QueueEdit, write: Write): void {
  edit.refuse(write, { code: HELD.setAside, message: '' });
}

/** Sends each card that needs no more asking, and then those that depended on it. Yields after each. */
function* sendSettled(
  edit: QueueEdit,
  isWanted: (card: Write) => boolean,
  closed: readonly Write[] = [],
): Generator<void> {
  const closedKeys = new Set(closed.map(({ command }) => recordKeyOf(command)));
  for (let before = Infinity; edit.cards.size < before;) {
    before = edit.cards.size;
    for (const card of edit.cards
      .all()
      .sort((a, b) => putBackRank(a.command) - putBackRank(b.command) || a.order - b.order)) {
      const follows = !isLost(card) && recordsBehind(card.command).some((key) => closedKeys.has(key));
      const settlement = follows || isWanted(card) ? settleCard(edit, card) : ASK;
      if (settlement.needsUser) continue;
      carryOut(edit, card, settlement);
      edit.close(card);
      closedKeys.add(recordKeyOf(card.command));
      yield;
    }
  }
}

/** The user has decided about these cards. */
export function closeCards(edit: QueueEdit, cards: readonly Write[]): void {
  for (const card of cards) edit.close(card);
  Array.from(sendSettled(edit, () => false, cards));
}

export function resend(edit: QueueEdit, card: Write, commands: readonly Command[]): void {
  edit.send(commands, card);
  closeCards(edit, [card]);
}

/** Sends all that the server lost, a step at a time. What can't go back as it was gets a card of its own. */
export function* putBack(edit: QueueEdit): Generator<void> {
  yield* sendSettled(edit, isLost);
  for (const card of edit.cards.all().filter(isLost)) {
    edit.hold(card, review(card, edit.records).refusal ?? { code: CHANGED_ELSEWHERE, message: '' });
    carryOut(edit, card, settleCard(edit, card));
  }
  for (const card of edit.cards.all().filter(isLost)) edit.close(card);
}
