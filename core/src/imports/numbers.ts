/** Amounts and rates as files hold them: signed, and with as many decimals as a formula left. */
import { LIMITS } from '../values/limits';
import { moneyFormat, type Cents } from '../values/money';
import { readScaled, toLatin } from '../values/typed-number';
import type { Cell } from './sheets';

export type DecimalMark = '.' | ',';

const SIGN = /(?:US|CA|AU|NZ|MX|HK|[ACRS])?\$|[€£¥₹₩₪₱₦₺₽₴₫฿]|USD|CAD|AUD|EUR|GBP/i;
const NEGATIVE = /^[-−–]\s*(.*)$|^\((.*)\)$|^(.*)[-−–]$/;
const SCIENTIFIC = /^-?\d([.,]\d+)?e[-+]\d\d?$/i;
const LONGEST = 40;

/** The mark that the amounts themselves prove, or else one of them that reads either way, such as 1.250. */
export function findDecimalMark(
  cells: readonly Cell[],
  locale: string,
): { mark: DecimalMark; doubtful?: Cell } {
  const texts = cells.filter((cell) => typeof cell === 'string').filter((text) => text.length <= LONGEST);
  const count = (pattern: RegExp): number => texts.filter((text) => pattern.test(text)).length;
  const lead = count(/,(\d\d?|\d{4,})\D*$/) - count(/\.(\d\d?|\d{4,})\D*$/);
  if (lead !== 0) return { mark: lead > 0 ? ',' : '.' };
  const doubtful = texts.find((text) => /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(text));
  if (!doubtful) return { mark: '.' };
  // A formula can leave three decimals, as in 10.625, but none that end in 0.
  const usesComma = /0\D*$/.test(doubtful)
    ? doubtful.includes('.')
    : moneyFormat(locale, 'USD').rateText(0.5).includes(',');
  return { mark: usesComma ? ',' : '.', doubtful };
}

/** Rounded half up. `units` are the account's own signs for money. */
export function readHundredths(
  cell: Cell,
  decimal: DecimalMark,
  units: readonly string[] = [],
): Cents | undefined {
  if (typeof cell === 'number')
    return Math.abs(cell) < LIMITS.payoutAmount ? readHundredths(cell.toFixed(8), '.') : undefined;
  if (cell.length > LONGEST) return undefined;
  if (SCIENTIFIC.test(cell)) return readHundredths(Number(cell.replace(',', '.')), '.');
  const marks = { decimal, group: decimal === '.' ? ',' : '.' };
  const bare = units
    .reduce((text, unit) => text.replace(unit, ' '), toLatin(cell, marks).replace(SIGN, ' '))
    .trim();
  const unsigned = bare.replace(NEGATIVE, '$1$2$3').replace(/^\+/, '').trim();
  const [, kept = unsigned, dropped = '0'] =
    (decimal === '.' ? /^([^.]*\.\d\d)(\d)\d*$/ : /^([^,]*,\d\d)(\d)\d*$/).exec(unsigned) ?? [];
  const reading = readScaled(kept, marks, 2);
  if (!reading.ok || reading.value > LIMITS.payoutAmount) return undefined;
  const value = reading.value + Number(dropped >= '5');
  return NEGATIVE.test(bare) ? 0 - value : value;
}

/** In percent. Where the column holds fractions, 0.5 is 50%, and so is 50. */
export function readRate(cell: Cell, areFractions: boolean): number | undefined {
  const [, digits, sign] = /^(\d{0,9}[.,]?\d{1,20}(?:[eE][-+]\d\d?)?)\s*(%?)$/.exec(String(cell)) ?? [];
  if (!digits) return undefined;
  const rate = Number(digits.replace(',', '.'));
  const hundredths = readHundredths(areFractions && !sign && rate <= 1 ? rate * 100 : rate, '.');
  return hundredths === undefined || hundredths > LIMITS.rate * 100 ? undefined : hundredths / 100;
}
