/** The words in which files say one of our choices. The first pattern that fits wins. */
import { keysOf } from '../values/objects';
import { fold } from '../values/text';
import type { Cell } from './sheets';

export const STATUS_WORDS = {
  cancelled: /cancel|^void|^no show|^declined|^lost/,
  completed: /^(complete|done|closed|finished|archived|invoiced|requires invoicing|(un|not )?paid|owed)/,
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

const SUM = /^((grand|sub|week(ly)?|month(ly)?|period)[ -]?)?(totals?|sum)(\W*\d*\W?| (for|of|due) .*)$/;
const SUM_NOUN = /\b(sub)?totals?\b|\bbalance\b|(amount|commission) (due|owed)|net pay/;
const ABOUT_A_SUM =
  /\b(grand|net|gross|tech|my|(day|week|month|year|period|job|sale|commission|earning)s?|daily|weekly|monthly|ytd|q\d|ending|to date|pay|paid|owed|due|profit|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)\b/g;

/** "Week 9 total" and "Total commission" are, and the client "Total Wine" isn't. */
export function isSumLabel(cell: Cell): boolean {
  const text = String(cell).slice(0, 60).toLowerCase();
  return (
    SUM.test(text) ||
    (SUM_NOUN.test(text) && !/[a-z]/.test(text.replace(SUM_NOUN, '').replace(ABOUT_A_SUM, '')))
  );
}

export function readWord<T extends string>(cell: Cell, words: Record<T, RegExp>): T | undefined {
  const text = fold(String(cell).normalize('NFKC')).replace(/[\s_-]+/g, ' ');
  return keysOf(words).find((choice) => words[choice].test(text));
}
