/** The words in which files say one of our choices. The first pattern that fits wins. */
import { keysOf } from '../values/objects';
import { fold } from '../values/text';
import type { Cell } from './sheets';

export const STATUS_WORDS = {
  cancelled: /cancel|^void|^no show|^declined|^lost/,
  completed: /^(complete|done|closed|finished|archived|invoiced|requires invoicing|(un)?paid)/,
  in_progress: /progress|^(started|active|working|on my way|on hold|incomplete)/,
  scheduled: /schedul|^(open|new|pending|booked|upcoming|submitted|dispatched|late|today)/,
};
export const PAID_WORDS = {
  no: /^(n|no|false|0|none|pending|unpaid|owed|due|not .*)$/,
  yes: /^(y|yes|true|1|x|✓|✔|paid|paid out)$/,
};
export const METHOD_WORDS = {
  cash: /^cash$/,
  card: /card|^(cc|credit|debit|visa|amex|discover)$/,
  check: /^(check|cheque|chk)/,
  other: /./,
};
export const BASIS_WORDS = { profit: /profit|^net/, total: /total|gross|revenue/ };
export const KIND_WORDS = {
  income: /^(income|in|credit|deposit|revenue)$/,
  expense: /^(expenses?|out|debit|withdrawal|cost)$/,
};

export function readWord<T extends string>(cell: Cell, words: Record<T, RegExp>): T | undefined {
  const text = fold(String(cell).normalize('NFKC')).replace(/[\s_-]+/g, ' ');
  return keysOf(words).find((choice) => words[choice].test(text));
}
