/** Reads a dispatch or closing text. Each step takes what it is sure of out of the pieces; the rest are the notes. */
import type { Ledger } from '../../ledger/ledger';
import { companyName } from '../../records/company';
import { findByTicket } from '../../reports/tickets';
import type { Day } from '../../values/days';
import { LIMITS } from '../../values/limits';
import type { MoneyFormat } from '../../values/money';
import { fold, formatCount } from '../../values/text';
import type { Reading } from '../../values/typed-number';
import { moneyTokensAtEnd, type Token } from './money-tokens';
import { closingIn, hasAmount, isOpenPart, notesOf, type MessageValues, type Part } from './parts';
import { ADDRESS, ADDRESS_LINE, GREETING, HEDGE, LOOSE_PHONE, NAME, PHONE, TICKET } from './patterns';
import { hasSeveralJobs, linesOf, piecesOf, plain, trimmed } from './pieces';
import { readWhen } from './when';
import type { Label } from './words';

export interface MessageContext {
  ledger: Ledger;
  money: MoneyFormat;
  today: Day;
  isDayFirst: boolean;
}

export type { MessageValues };

type Step = (part: Part, found: MessageValues, context: MessageContext) => Part[] | undefined;

const MOST_IN_DATE = 60;

/** Splits the part around what matched. */
function take({ text }: Part, match: RegExpExecArray | null, name: keyof MessageValues): Part[] | undefined {
  if (!match) return undefined;
  const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
  return [
    { text: trimmed(before) },
    { text: match[0], values: { [name]: match[1] ?? match[0] } },
    { text: trimmed(after) },
  ];
}

function namedRecord(text: string, { ledger }: MessageContext, label?: Label): MessageValues | undefined {
  const isNamed = (name: string | null): boolean => name !== null && fold(name) === fold(text);
  const jobType = ledger.jobTypes.values().find(({ name }) => isNamed(name));
  const company = ledger.companies.values().find(({ name, archived }) => !archived && isNamed(name));
  if (jobType && label !== 'company') return { jobTypeId: jobType.id };
  if (company) return { companyId: company.id };
  return isNamed(companyName(ledger, null)) ? { companyId: null } : undefined;
}

const takeLabelled: Step = (part, found, { ledger }) => {
  const { label, text, heading = '' } = part;
  if (!label || label in found) return undefined;
  if (label === 'phone') return take(part, PHONE.exec(text) ?? LOOSE_PHONE.exec(text), label);
  if (label !== 'ticket') return undefined;
  if (findByTicket(ledger, text)) return take(part, /^#?(.+)/.exec(text), label);
  // "Job: Rekey" names a type, "Lead: Ana Chen" a client, and "New job: 5 Quay Rd" a place.
  const isWord =
    !/^#? ?\S*\d/.test(text) && (/job ?:/i.test(heading) || (text.includes(' ') && /^\S*[a-z]/.test(text)));
  const isPlace =
    !heading.includes('#') &&
    [ADDRESS, PHONE].some((kind) => kind.exec(text)?.index === 0) &&
    text.includes(' ');
  return isWord || isPlace ? undefined : take(part, /^#? ?([^\s,;]+)/.exec(text), label);
};

function takeUnlabelled(name: 'ticket' | 'phone' | 'address', pattern: RegExp): Step {
  return (part, found) => {
    if (name in found || (part.label && part.label !== 'client' && part.label !== 'ticket')) return undefined;
    const [before, ...rest] = take(part, pattern.exec(part.text), name) ?? [];
    return before && [{ ...part, ...before }, ...rest];
  };
}

/** A bare number could as well be a house or an amount, unless it is long. */
const takeKnownTicket: Step = (part, found, { ledger }) => {
  if (found.ticket || part.label) return undefined;
  const codes = [...part.text.matchAll(/(?<![\w$€£.,-])(?:#|(?!\d{1,4}\b))([\w-]{3,40})/g)];
  return take(part, codes.find(([code]) => /\d/.test(code) && findByTicket(ledger, code)) ?? null, 'ticket');
};

/** Money ends a part. After other words it must start with a word such as "Closed", or follow an address or a type. */
function takeMoney(isOneLine: boolean): Step {
  return (part, _found, context) => {
    const { text, label } = part;
    if (label === 'notes' && !isOneLine) return undefined;
    const address = label === 'address' ? ADDRESS.exec(text) : null;
    const addressEnd = address ? address.index + address[0].length : 0;
    const all = moneyTokensAtEnd(text.slice(addressEnd), context.money);
    const headOf = ({ at }: Token): string => trimmed(text.slice(0, addressEnd + at));
    const follows = (head: string): boolean =>
      address
        ? head.length <= addressEnd
        : head
          ? namedRecord(head, context) !== undefined
          : !label || label === 'notes';
    const opens = ({ kind, text: word }: Token): boolean =>
      (kind === 'closing' || kind === 'total') && /^[A-Z]|^closed$|^total$/.test(word);
    const start = all[0] && follows(headOf(all[0])) ? 0 : all.findIndex(opens);
    const [first, tokens] = [all[start], all.slice(start)];
    if (!first) return undefined;
    const head = headOf(first);
    if (!follows(head) && (HEDGE.test(head) || !hasAmount(tokens))) return undefined;
    return [
      { ...part, text: head },
      { text: text.slice(addressEnd + first.at), tokens },
    ];
  };
}

const takeWhole: Step = (part, found, context) => {
  const { label, text } = part;
  if (label === 'notes' || label === 'phone') return undefined;
  if (label === 'client' || label === 'address') {
    // On one line, a label that isn't in the table ends it.
    return label in found ? undefined : take(part, /^.+?(?= [A-Za-z]+: |$)/.exec(text), label);
  }
  const named = label === 'when' ? undefined : namedRecord(text, context, label);
  const mayBeDate = label ? label === 'when' : /\d|today|tomorrow/i.test(text);
  const when =
    !named && mayBeDate
      ? readWhen(text.slice(0, MOST_IN_DATE), context.today, context.isDayFirst)
      : undefined;
  const values = named ?? (label || when?.isWhole ? when?.values : undefined);
  if (!values || Object.keys(values).some((name) => name in found)) return undefined;
  // The job has no field for the end of a window.
  return [{ text, values }, ...(when && (when.hasEnd || !when.isWhole) ? [part] : [])];
};

function valuesOf(parts: readonly Part[]): MessageValues {
  return Object.assign({}, ...parts.map(({ values }) => values)) as MessageValues;
}

function afterStep(parts: readonly Part[], step: Step, context: MessageContext): Part[] {
  const found = valuesOf(parts);
  return parts.flatMap((part) => {
    const split = (isOpenPart(part) && step(part, found, context)) || [part];
    Object.assign(found, valuesOf(split));
    return split.filter(({ text }) => text).map((one) => ({ ...one, line: part.line }));
  });
}

/** What only its place can tell: the name before a phone number or an address, and the town after a street. */
function withNeighbours(parts: readonly Part[]): Part[] {
  const { client } = valuesOf(parts);
  const isBare = (part: Part): boolean => isOpenPart(part) && !part.label;
  const name = parts.find((part, index) => {
    const next = parts[index + 1]?.values;
    return (
      (next?.phone ?? next?.address) && isBare(part) && NAME.test(part.text) && !GREETING.test(part.text)
    );
  });
  let address: string | undefined;
  return parts.map((part) => {
    const goesOn = address && isBare(part) && ADDRESS_LINE.test(part.text);
    address = goesOn ? `${address}, ${part.text}` : part.values?.address;
    if (goesOn) return { ...part, values: { address } };
    return part === name && !client ? { ...part, values: { client: part.text } } : part;
  });
}

export function readMessage(message: string, context: MessageContext): Reading<MessageValues> {
  if (message.length > LIMITS.message) {
    return {
      ok: false,
      message: `Paste one job at a time, in at most ${formatCount(LIMITS.message)} characters`,
    };
  }
  const lines = linesOf(message);
  if (hasSeveralJobs(lines))
    return { ok: false, message: 'Paste one job at a time. This text has several job numbers' };
  const pieces = lines.flatMap((text, line) => piecesOf(plain(text)).map((piece) => ({ ...piece, line })));
  const steps = [
    takeLabelled,
    takeUnlabelled('ticket', TICKET),
    takeUnlabelled('phone', PHONE),
    takeUnlabelled('address', ADDRESS),
    takeKnownTicket,
    takeMoney(lines.length === 1),
    takeWhole,
  ];
  const parts = withNeighbours(steps.reduce<Part[]>((some, step) => afterStep(some, step, context), pieces));
  const closing = closingIn(parts);
  const notes = notesOf(lines, parts, closing !== undefined);

  const values: MessageValues = { ...valuesOf(parts), ...closing };
  if (values.address) values.address = values.address.replace(/ ,/g, ',');
  if (values.status && values.scheduledDate && values.scheduledDate < context.today)
    values.completedDate = values.scheduledDate;
  if (notes.length > 0) values.notes = notes.join('\n');
  return { ok: true, value: values };
}
