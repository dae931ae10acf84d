/** What phone numbers, addresses and job numbers look like when nothing labels them. */
import { MONEY_WORD } from './money-tokens';
import {
  anyOf,
  HEDGE_WORDS,
  LABELS,
  METHOD_WORDS,
  NEEDLESS_LABELS,
  SHARE_WORDS,
  STREET_WORDS,
  UNIT_WORDS,
} from './words';

const NORTH_AMERICAN = String.raw`(?:\+?1[-. ]?)?(?:\(\d{3}\)|\d{3})[-. ]?\d{3}[-. ]?\d{4}|\d{3}-\d{4}`;
const ELSEWHERE = String.raw`(?:\+\d{1,3} ?|0)\d{1,4}(?:[- ]?\d{3,4}){2}`;
export const PHONE = new RegExp(
  String.raw`(?<![\w#$.+-])(?:${NORTH_AMERICAN}|${ELSEWHERE})(?![\w-]|[.,]\d)(?: ext\. \d+)?`,
);
/** Under a label, anything with enough digits will do. */
export const LOOSE_PHONE = /^[+(\d][\d ().+-]{3,}(?: ext\. \d+)?$/;
export const EXTENSION = /(\d{4}),? ?\(?(?:job )?(?:extension|ext|x)\.? ?[:#]? ?(\d{1,6})\)?/gi;

const NAME_WORD = String.raw`(?!${MONEY_WORD}\b)(?:[a-zà-ÿ][a-zà-ÿ.'’-]{0,25}|\d{1,3}(?:st|nd|rd|th))`;
const STREET_WORD = String.raw`${anyOf(STREET_WORDS)}\b\.?`;
const STREET = String.raw`(?: ${NAME_WORD}){0,2} (?:(?:route|rte|highway|hwy) \d{1,3}|broadway)\b|(?: ${NAME_WORD}){1,5}?(?: ${STREET_WORD}){1,2}`;
const UNIT = String.raw` ?,? ?(?:${anyOf(UNIT_WORDS)}\b\.? ?#?|#) ?[\w-]{1,6}\b`;
const POSTCODE = String.raw`\d{5}(?:-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}`;
const TOWN = String.raw`(?: ?,? ${NAME_WORD}){0,5} ?,? (?:${POSTCODE})\b(?![$€£]|[.,]\d)| ?,(?: ${NAME_WORD}){1,3},? [a-z]{2}\b`;
export const ADDRESS = new RegExp(
  String.raw`(?<![\w#$€£.,/:-])\d{1,6}[a-z]?(?:[-–]\d{1,4})?(?:${STREET})(?: [ns]?[nsew]\b)?(?:${UNIT})?(?:${TOWN})?`,
  'i',
);
/** A further line of an address. */
export const ADDRESS_LINE = new RegExp(
  String.raw`^(?:${anyOf(UNIT_WORDS)}\.? #?(?:[a-z]?\d[\w-]{0,5}|[a-z])|(?:${NAME_WORD},? ){2,5}(?:${POSTCODE}))$`,
  'i',
);

const CODE = String.raw`(?=[a-z-]{0,12}\d)[\w-]+`;
export const TICKET = new RegExp(String.raw`^(?:${anyOf(LABELS.ticket)}\.? |# ?)(${CODE})(?![:/.,]\d)`, 'i');
export const TICKET_LINE = new RegExp(String.raw`^(${anyOf(LABELS.ticket)}[ .:#]+)${CODE}(?![:/.,]\d)`, 'i');

export const HEDGE = new RegExp(String.raw`\b${anyOf([...HEDGE_WORDS, ...SHARE_WORDS])}\b|n['’]t\b`, 'i');
const SUM = String.raw`(?:[$€£]\d|\d{2,3}(?:\.\d\d)?(?![^\s$€£]))`;
const PAYMENT_WORD = anyOf([...Object.values(METHOD_WORDS).flat(), ...SHARE_WORDS]);
/** "150 on his wife's Discover", or "Deposit 100". */
export const LIKE_PAYMENT = new RegExp(String.raw`^${SUM}|^(?=.*\b${PAYMENT_WORD}\b).* ${SUM}`, 'i');

/** "[1/6/27, 9:41 AM] Office:", and "1/6/27, 9:41 AM - Office:". */
export const CHAT_PREFIX =
  /^(?:\[[\d/.,: apm-]{4,30}\]|[\d/.]{6,10}, [\d:]{4,8}(?: ?[ap]m)? -) [^:\n]{1,40}:/gim;
export const LABEL = new RegExp(
  String.raw`(?<![\w'’-])(${anyOf(Object.values(LABELS).flat())})\.? ?(?:# ?:?|:)`,
  'gi',
);
export const DASHED_LABEL = new RegExp(String.raw`^(${anyOf(Object.values(LABELS).flat())}) ?[-–—=] `, 'i');
export const NEEDLESS_LABEL = new RegExp(`^${anyOf(NEEDLESS_LABELS)} ?: ?`, 'i');
export const NOTES_LABEL = new RegExp(String.raw`^${anyOf(LABELS.notes)} ?: ?`, 'i');
/** A heading whose number is on the next line. A closing is often typed under an empty "Notes:". */
export const HANGING_COLON = new RegExp(String.raw`:(?<!${anyOf(LABELS.notes)} ?:) ?\n ?(?=[$€£]?\d)`, 'gi');
const PICTURE = String.raw`[ \u2190-\u21ff\u2300-\u2bff\ud800-\udfff\ufe0f]`;
/** Emoji and arrows at either end of a line. */
export const ORNAMENTS = new RegExp(`^${PICTURE}+|(?<!${PICTURE})${PICTURE}+$`, 'g');

export const NAME = /^[A-ZÀ-Þ][^\s\d:!?,]*(?:,? [^\s\d:!?,]+){0,5}$/;
export const GREETING =
  /^(?:hi|hey|hello|good (?:morning|afternoon|evening)|new (?:job|lead|call|work order)|urgent|asap|please|pls|call|go|can|you|next|zelle|venmo)\b/i;
