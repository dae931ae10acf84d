/** How the user's region writes numbers. */
export interface NumberMarks {
  decimal: string;
  group: string;
}

export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

// Thousands, or India's lakhs.
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
const GROUP_MARKS = /[., '’]/g;
// Pasted text often carries these: zero-width spaces and marks of writing direction.
export const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Arabic, Persian, Devanagari, Bengali, Thai and Burmese.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙၀-၉]/g;
const OTHER_ZEROS = [...'٠۰०০๐၀'].map((zero) => zero.charCodeAt(0));
// Normalizing all of the text would turn 12⁵⁰ into 1250.
const FULL_WIDTH = /[\uff01-\uff5e\uffe1\uffe5\uffe6]/g;

function refuse(message: string): Reading<number> {
  return { ok: false, message };
}

function latinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - Math.max(...OTHER_ZEROS.filter((zero) => zero <= code)));
}

/** Trims the text, and gives the digits, marks and spaces of other keypads their plain forms. */
export function toLatin(text: string, marks: NumberMarks): string {
  return text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(OTHER_DIGITS, latinDigit)
    .replace(/\u066b/g, marks.decimal)
    .replace(/[\u00a0\u066c\u2000-\u200a\u202f\u3000]/g, ' ')
    .trim();
}

/** Drops the units before and after a number. One that could change its meaning stays, to be refused. */
export function withoutUnit(text: string, units: readonly string[]): string {
  const longestFirst = [...units].sort((a, b) => b.length - a.length);
  for (const unit of longestFirst) {
    const isUnit = (part: string): boolean => part.toLowerCase() === unit.toLowerCase();
    const after = text.slice(unit.length);
    const before = text.slice(0, -unit.length);
    // "$.50" is fifty cents, but "Rs.50" is fifty rupees.
    const mayEndInPoint = after.startsWith('.') && !/[$€£]$/.test(unit);
    // "5K" may be five kwacha or five thousand.
    const mayMultiply = /\d$/.test(before) && /^[kmb]$/i.test(unit);
    const others = longestFirst.filter((other) => other !== unit);
    if (isUnit(text.slice(0, unit.length)) && !mayEndInPoint) return withoutUnit(after.trim(), others);
    if (isUnit(text.slice(-unit.length)) && !mayMultiply) return withoutUnit(before.trim(), others);
  }
  return text;
}

/** Where the decimal mark is, or -1. Only the region can settle a lone mark before three digits. */
function findDecimalMark(digits: string, marks: NumberMarks): number {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0) return -1;
  const mark = digits.charAt(at);
  const isRepeated = digits.indexOf(mark) < at;
  const groupsThousands = mark === marks.group && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return isRepeated || groupsThousands ? -1 : at;
}

export function tooManyDecimals(decimals: 2 | 3): string {
  return `Use at most ${decimals === 2 ? 'two' : 'three'} decimals`;
}

/** Reads `toLatin` text as whole hundredths or thousandths, with no float on the way. */
export function readScaled(digits: string, marks: NumberMarks, decimals: 2 | 3): Reading<number> {
  if (/^[-−–(]|[-−–]$/.test(digits)) return refuse("Can't be negative");
  const stray = /[^\d.,\s'’]+/.exec(digits);
  if (stray) return refuse(`Use digits only, without “${[...stray[0]].slice(0, 12).join('')}”`);
  if (!/\d/.test(digits)) return refuse('Enter a number');
  // Two cells of a spreadsheet, or two lines of a note.
  if (/[^\S ]/.test(digits)) return refuse('Enter one number');

  const at = findDecimalMark(digits, marks);
  const whole = at < 0 ? digits : digits.slice(0, at);
  const fraction = at < 0 ? '' : digits.slice(at + 1);
  const isWellGrouped =
    /^\d*$/.test(whole) ||
    (new Set(whole.match(GROUP_MARKS)).size === 1 && GROUPED.test(whole.replace(GROUP_MARKS, '_')));
  if (!isWellGrouped || /\D/.test(fraction)) return refuse('Check the commas, points and spaces');
  if (fraction.length > decimals) return refuse(tooManyDecimals(decimals));
  return { ok: true, value: Number(whole.replace(GROUP_MARKS, '') + fraction.padEnd(decimals, '0')) };
}
