/** How the user's region writes numbers. */
export interface NumberMarks {
  decimal: string;
  group: string;
}

export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

// Thousands, or India's lakhs.
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
const GROUP_MARKS = /[.,\s'’]/g;

function refuse(message: string): Reading<number> {
  return { ok: false, message };
}

/** Arabic and Persian keypads type their own digits and marks. */
function toLatin(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ');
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

/** Reads a number with up to two decimals as whole hundredths, with no float on the way. */
export function readHundredths(text: string, marks: NumberMarks): Reading<number> {
  const digits = toLatin(text).trim();
  if (/^[-−–(]|[-−–]$/.test(digits)) return refuse("Can't be negative");
  const stray = /[^\d.,\s'’]+/.exec(digits);
  if (stray) return refuse(`Use digits only, without “${stray[0].slice(0, 12)}”`);
  if (!/\d/.test(digits)) return refuse('Enter a number');

  const at = findDecimalMark(digits, marks);
  const whole = at < 0 ? digits : digits.slice(0, at);
  const fraction = at < 0 ? '' : digits.slice(at + 1);
  const isWellGrouped =
    /^\d*$/.test(whole) ||
    (new Set(whole.match(GROUP_MARKS)).size === 1 && GROUPED.test(whole.replace(GROUP_MARKS, '_')));
  if (!isWellGrouped || /\D/.test(fraction)) return refuse('Check the commas, points and spaces');
  if (fraction.length > 2) return refuse('Use at most two decimals');
  return { ok: true, value: Number(whole.replace(GROUP_MARKS, '') + fraction.padEnd(2, '0')) };
}
