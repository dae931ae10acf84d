/**
 * Reads a closing's amounts. A word can belong to the amount before it or after it, so every way is tried.
 * Unless all those that add up agree, there is no result: a wrong amount is worse than none.
 */
import isEqual from 'fast-deep-equal';

import type { Job } from '../../records/job';
import type { PaymentMethod } from '../../records/pay-terms';
import type { Payment } from '../../rules/pay';
import { sumOf } from '../../values/lists';
import type { Cents } from '../../values/money';
import { keysOf } from '../../values/objects';
import type { Token } from './money-tokens';
import { AMOUNT_WORDS, CLOSING_PROMPT, type AmountName } from './words';

export type Closing = Partial<
  Pick<Job, AmountName | 'paymentMethod' | 'otherPayments' | 'tipMethod' | 'status'>
>;

type Phrase = readonly Token[];

/** The likelier first. */
const PHRASES = [
  ...['total', 'closing', 'tip'].flatMap((word) => [
    `${word} amount method`,
    `${word} method amount`,
    `${word} amount`,
  ]),
  ...['cost amount', 'amount method', 'method amount', 'amount', 'amount cost', 'amount total'],
  ...[
    'amount tip',
    'amount tip method',
    'amount method tip',
    'method tip amount',
    'closing',
    'method',
    'end',
  ],
].map((phrase) => phrase.split(' '));

// Far more than a real closing has, and they bound the work.
const MOST_TOKENS = 80;
const MOST_WAYS = 200;

function fits(phrase: Phrase, kinds: readonly string[]): boolean {
  const last = phrase[kinds.length - 1];
  if (!last || phrase.some((token, index) => token.kind !== kinds[index])) return false;
  if (last.hasColon && last.kind !== 'closing') return false;
  return phrase.length > 1 || last.kind !== 'amount' || last.hasSign === true;
}

function waysToRead(tokens: readonly Token[]): Phrase[][] {
  const waysFrom = new Map<number, Phrase[][]>([[tokens.length, [[]]]]);
  for (let start = tokens.length - 1; start >= 0; start--) {
    const ways = PHRASES.flatMap((kinds) => {
      const phrase = tokens.slice(start, start + kinds.length);
      const rests = fits(phrase, kinds) ? (waysFrom.get(start + kinds.length) ?? []) : [];
      return rests.map((rest) => [phrase, ...rest]);
    });
    if (ways.length > MOST_WAYS) return [];
    waysFrom.set(start, ways);
  }
  return waysFrom.get(0) ?? [];
}

/** A count or an hour, or the number of a check, a card or a job. */
function mayBeNoAmount({ kind, text }: Token): boolean {
  return kind === 'amount' && /^(?:[1-9]|\d{4}|0\d+)$/.test(text);
}

/** "Check 1042" and "Closed 4412", but not "1200 check" or "cash 1200". */
function isDoubtful(phrase: Phrase): boolean {
  return (
    phrase.slice(-1).some(mayBeNoAmount) && !phrase.some(({ name, method }) => name || method === 'cash')
  );
}

/** Nothing if the phrases contradict each other. */
function closingOf(phrases: readonly Phrase[]): Closing | undefined {
  const closing: Closing = {};
  const payments: Payment[] = [];
  const loneMethods = new Set<PaymentMethod>();
  for (const phrase of phrases) {
    const amount = phrase.find((token) => token.kind === 'amount')?.cents;
    const method = phrase.find((token) => token.method)?.method;
    const named = phrase.find((token) => token.name)?.name;
    const word = phrase.find((token) => token.kind === 'closing')?.text.toLowerCase();
    if (word && (word !== CLOSING_PROMPT || amount !== undefined)) closing.status = 'completed';
    if (amount === undefined) {
      if (method) loneMethods.add(method);
      continue;
    }
    if (method && named === 'tip') closing.tipMethod = method;
    else if (method && amount > 0) payments.push({ method, amount });
    // "Total cash: 480" is the sum of the cash, and other ways may follow.
    const isOnlyPayment = method && named !== 'tip' && (!named || phrase[1]?.kind === 'method');
    if (isOnlyPayment) continue;
    const name = named ?? 'total';
    if ((closing[name] ?? amount) !== amount) return undefined;
    closing[name] = amount;
  }

  // A way of paying that comes twice may be a correction or a quoted reply.
  const needsProof =
    phrases.some(isDoubtful) || new Set(payments.map(({ method }) => method)).size < payments.length;
  const statesTotal = 'total' in closing && phrases.flat().some(({ kind }) => kind === 'total');
  if (needsProof && !statesTotal) return undefined;

  const [first, ...others] = payments;
  const [paymentMethod] = loneMethods;
  if (loneMethods.size > (first ? 0 : 1)) return undefined;
  if (!first) return paymentMethod ? { ...closing, paymentMethod, otherPayments: [] } : closing;
  const paid = sumOf(payments, ({ amount }) => amount);
  const { total = paid } = closing;
  // Only where every amount is labelled can a part of the total go unexplained.
  const isSpelledOut = phrases.every(
    (phrase) => (phrase[0]?.hasColon && !isDoubtful(phrase)) || !phrase.some(({ kind }) => kind === 'amount'),
  );
  if (total !== paid)
    return total > paid && isSpelledOut
      ? { ...closing, paymentMethod: null, otherPayments: payments }
      : undefined;
  return { ...closing, total, status: 'completed', paymentMethod: first.method, otherPayments: others };
}

function amountsOf(closing: Closing): Cents[] {
  return keysOf(AMOUNT_WORDS).map((name) => closing[name] ?? 0);
}

export function readClosing(tokens: readonly Token[]): Closing | undefined {
  if (tokens.length > MOST_TOKENS) return undefined;
  const sound = waysToRead(tokens).flatMap((phrases) => closingOf(phrases) ?? []);
  const plausible = sound.filter((closing) => Math.max(...amountsOf(closing)) === closing.total);
  const [first, ...others] = plausible.length > 0 ? plausible : sound;
  if (!first || others.some((other) => !isEqual(amountsOf(other), amountsOf(first)))) return undefined;
  // With no total, "Tech 140" may be a badge and "Parts 2" a count.
  const { total } = first;
  const isUnsure = tokens.some((token) =>
    total === undefined
      ? token.kind === 'amount' && !token.hasSign
      : mayBeNoAmount(token) && (token.cents ?? 0) > total,
  );
  return isUnsure ? undefined : first;
}
