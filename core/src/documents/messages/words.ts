/** The words that offices and technicians use, in lower case. */
import type { PaymentMethod } from '../../records/pay-terms';
import { keysOf } from '../../values/objects';

/** Each counts only before a ":" or a "#", or before a dash where it starts a line. */
export const LABELS = {
  ticket: [
    'job',
    'new job',
    'job number',
    'job no',
    'job id',
    'ticket',
    'ticket number',
    'pdl',
    'wo',
    'work order',
    'order',
    'ref',
    'reference',
    'invoice',
    'confirmation',
    'lead',
    'id',
  ],
  client: ['name', 'customer', 'customer name', 'client', 'client name', 'cust', 'contact', 'contact name'],
  phone: [
    'ph',
    'phone',
    'phone1',
    'phone number',
    'customer phone',
    'tel',
    'telephone',
    'cell',
    'mobile',
    'callback',
  ],
  address: ['addr', 'address', 'service address', 'job address', 'location', 'loc', 'site', 'where'],
  jobType: ['desc', 'description', 'service', 'service type', 'type', 'job type', 'issue', 'problem'],
  company: ['co', 'company', 'from', 'source', 'provider'],
  when: ['scheduled', 'schedule', 'date', 'time', 'when', 'appt', 'appointment', 'window'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'details'],
};
export type Label = keyof typeof LABELS;
/** What follows one of these speaks for itself. */
export const NEEDLESS_LABELS = ['status', 'payment', 'payment method', 'payment type', 'method', 'fwd'];

export const METHOD_WORDS = {
  cash: ['cash'],
  card: [
    'card',
    'cc',
    'c/c',
    'credit',
    'credit card',
    'debit',
    'debit card',
    'visa',
    'mastercard',
    'amex',
    'square',
    'apple pay',
  ],
  check: ['check', 'cheque', 'chk'],
  other: [
    'other',
    'zelle',
    'venmo',
    'cash app',
    'cashapp',
    'paypal',
    'transfer',
    'e-transfer',
    'etransfer',
    'bank transfer',
  ],
} satisfies Record<PaymentMethod, string[]>;

/** Beside an amount, each names a field of the job. */
export const AMOUNT_WORDS = {
  total: ['total', 'job total', 'price', 'amount', 'charged'],
  materialCost: [
    'parts',
    'part',
    'my parts',
    'own parts',
    'tech parts',
    'materials',
    'material',
    'material cost',
  ],
  companyParts: ['company parts', 'company part', 'co parts', 'office parts', 'shop parts', 'cp'],
  tip: ['tip', 'tips', 'gratuity'],
  flatPay: ['tech', 'tech pay', 'my cut', 'flat', 'flat pay'],
  tax: ['tax', 'sales tax'],
};
export type AmountName = keyof typeof AMOUNT_WORDS;

export const CLOSING_WORDS = ['closed', 'job closed', 'completed', 'done', 'job done', 'paid', 'collected'];
/** Some dispatches end in this, for the technician to type after. Alone it closes nothing. */
export const CLOSING_PROMPT = 'close';

/** They may stand between amounts, and mean nothing. */
export const FILLER_WORDS = ['with', 'via', 'for', 'and'];
/** The same, except before a number: "done in 20" is a time. */
export const TIME_FILLER_WORDS = ['in', 'by', 'on'];
/** They name a part of the price. */
export const SHARE_WORDS = 'deposit balance owes rest remaining'.split(' ');
/** What follows one of these isn't what the customer paid. */
export const HEDGE_WORDS = (
  'not never if will should estimate estimated est quote quoted approx min minimum max expected ' +
  'previous previously last original sub labor labour fee refund refunded'
).split(' ');

export const STREET_WORDS = (
  'st street ave av avenue rd road ln lane dr drive blvd boulevard ct court pl place way ter terrace cir circle ' +
  'pkwy parkway hwy highway trl trail sq square loop pike cres crescent row plaza alley'
).split(' ');
export const UNIT_WORDS = 'apt apartment unit suite ste floor fl bldg building lot room rm'.split(' ');

export function escaped(text: string): string {
  return text.replace(/[^\w ]/g, '\\$&');
}

/** A pattern for any one of the words, the longest first. */
export function anyOf(words: readonly string[]): string {
  return `(?:${[...words]
    .sort((a, b) => b.length - a.length)
    .map(escaped)
    .join('|')})`;
}

export function meaningOf<Name extends string>(
  table: Record<Name, string[]>,
  word: string,
): Name | undefined {
  return keysOf(table).find((name) => table[name].includes(word.toLowerCase()));
}
