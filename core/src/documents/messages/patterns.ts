/** What phone numbers, addresses and job numbers look like when nothing labels them. */
import { MONEY_WORD } from './money-tokens';
import { anyOf, LABELS, STREET_WORDS, UNIT_WORDS } from './words';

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
/** The second line of an address. */
export const TOWN_LINE = new RegExp(String.raw`^(?:${NAME_WORD},? ){2,5}(?:${POSTCODE})$`, 'i');

const CODE = String.raw`(?=[a-z-]{0,12}\d)[\w-]+`;
export const TICKET = new RegExp(String.raw`^(?:${anyOf(LABELS.ticket)}\.? |# ?)(${CODE})(?![:/.,]\d)`, 'i');

/** "[1/6/27, 9:41 AM] Office:", and "1/6/27, 9:41 AM - Office:". */
export const CHAT_PREFIX =
  /^(?:\[[\d/.,: apm-]{4,30}\]|[\d/.]{6,10}, [\d:]{4,8}(?: ?[ap]m)? -) [^:\n]{1,40}:/gim;
export const LABEL = new RegExp(
  String.raw`(?<![\w'’-])(${anyOf(Object.values(LABELS).flat())})\.? ?(?:# ?:?|:)`,
  'gi',
);

export const NAME = /^[A-ZÀ-Þ][^\s\d:!?,]*(?:,? [^\s\d:!?,]+){0,5}$/;
export const GREETING =
  /^(?:hi|hey|hello|good (?:morning|afternoon|evening)|new (?:job|lead|call|work order)|urgent|asap|please|pls|call|go|can|you|next)\b/i;
