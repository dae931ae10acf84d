import { distanceUnitOf, fromMetres, type DistanceUnit } from './distance';
import { LIMITS } from './limits';
import { readScaled, toLatin, withoutUnit, type NumberMarks, type Reading } from './typed-number';

/** A whole number of hundredths of the account's currency. */
export type Cents = number;

/** Writes and reads amounts and rates for one region and currency. Build it once and keep it. */
export interface MoneyFormat {
  /** "$" */
  symbol: string;
  distanceUnit: DistanceUnit;
  /** "$1,250.00", "−$15.00" */
  format(cents: Cents): string;
  /** "+$40.00", "−$15.00", "$0.00" */
  signed(cents: Cents): string;
  /** For axes and calendar cells: "$0.01", "$250", "$1.5K", "$10M" */
  compact(cents: Cents): string;
  /** For a text field: "1250.00" */
  amountText(cents: Cents): string;
  /** For a text field, or before a "%": "12.5" */
  rateText(rate: number): string;
  /** "12.5 mi" */
  distance(metres: number): string;
  /** Empty text reads as null. Amounts joined by "+" are added up. */
  readAmount(text: string, most?: Cents): Reading<Cents | null>;
  readRate(text: string, decimals?: 2 | 3): Reading<number | null>;
}

// No "¢": 50¢ must not be read as 50.00.
const COMMON_SIGNS = [
  ...'$€£¥₹₩₪₱₦₺₽₴₫฿',
  ...['US', 'CA', 'AU', 'NZ', 'MX', 'HK', 'A', 'C', 'R', 'S'].map((country) => `${country}$`),
];
// Below this an axis label keeps its cents, since "$12.30" for 12.34 would look exact.
const LEAST_ROUNDED = 10_000;
const MAGNITUDES = [
  [1e11, 'B'],
  [1e8, 'M'],
  [1e5, 'K'],
] as const;

/** "1250.00", whatever the region. */
export function toDecimal(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function currencyFormatOf(locale: string, currency: string): Intl.NumberFormat {
  const options: Intl.NumberFormatOptions = {
    style: 'currency',
    currency,
    numberingSystem: 'latn',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  };
  try {
    const format = new Intl.NumberFormat(locale, options);
    // Hermes on iOS ignores `numberingSystem`, and other digits would hide the region's marks.
    if (format.format(0).includes('0')) return format;
  } catch {
    // Some systems report a tag that Intl rejects, such as "en-US@posix".
  }
  return new Intl.NumberFormat('en-US', options);
}

function withMarks(region: Intl.NumberFormat, marks?: NumberMarks): { format(amount: number): string } {
  if (!marks) return region;
  // Of the marks between digits, the last is the decimal one. Cape Verde's "$" stays.
  const replaced = (_match: string, digit: string, nextMark?: string): string =>
    digit + (nextMark ? marks.group : marks.decimal);
  return { format: (amount) => region.format(amount).replace(/(\d)[^\d$](?=\d+(\D\d)?)/g, replaced) };
}

/** `deviceMarks` take the place of the locale's own, in writing and in reading. */
export function moneyFormat(locale: string, currency: string, deviceMarks?: NumberMarks): MoneyFormat {
  const currencyFormat = withMarks(currencyFormatOf(locale, currency), deviceMarks);
  // Hermes on iOS has no formatToParts and no compact notation, so a sample shows the layout.
  const [, before = '', group = '', shownDecimal = '.', after = ''] =
    /^(\D*)1.*4(\D?)567(\D)89(\D*)$/.exec(currencyFormat.format(1234567.89)) ?? [];
  // Cape Verde writes its "$" where the comma would be.
  const decimal = shownDecimal === '.' ? '.' : ',';
  const marks: NumberMarks = { decimal, group };
  const symbol = toLatin(before + after, marks) || shownDecimal;
  const units = [symbol, currency, ...COMMON_SIGNS];
  const distanceUnit = distanceUnitOf(locale);

  const minus = (cents: Cents): string => (cents < 0 ? '−' : '');
  const format = (cents: Cents): string => minus(cents) + currencyFormat.format(Math.abs(cents) / 100);
  const localized = (plain: number | string): string => String(plain).replace('.', decimal);

  const bare = (typed: string, signs: readonly string[]): string =>
    withoutUnit(typed.trim(), signs).replace(shownDecimal, decimal);

  function readAmount(text: string, most: Cents = LIMITS.amount): Reading<Cents | null> {
    const typed = toLatin(text, marks);
    if (typed === '') return { ok: true, value: null };
    let sum = 0;
    // A last "+" is a sum that is still being typed.
    for (const part of typed.replace(/\+$/, '').split('+')) {
      const reading = readScaled(bare(part, units), marks, 2);
      if (!reading.ok) return reading;
      sum += reading.value;
    }
    return sum > most
      ? { ok: false, message: `Can't be more than ${format(most)}` }
      : { ok: true, value: sum };
  }

  function readRate(text: string, decimals: 2 | 3 = 2): Reading<number | null> {
    const typed = toLatin(text, marks);
    if (typed === '') return { ok: true, value: null };
    // No rate reaches a thousand, so in 8,875 the comma can only be the decimal mark.
    const reading = readScaled(
      bare(typed, ['%', '٪']),
      decimals === 3 ? { decimal, group: '' } : marks,
      decimals,
    );
    if (!reading.ok) return reading;
    const value = reading.value / 10 ** decimals;
    return value > LIMITS.rate ? { ok: false, message: "Can't be more than 100%" } : { ok: true, value };
  }

  return {
    symbol,
    distanceUnit,
    distance: (metres) => `${localized(fromMetres(metres, distanceUnit))} ${distanceUnit}`,
    format,
    signed: (cents) => (cents > 0 ? '+' : '') + format(cents),
    compact(cents) {
      const exact = Math.abs(cents);
      const rounded = exact < LEAST_ROUNDED ? exact : Number(exact.toPrecision(3));
      const [size, suffix] = MAGNITUDES.find(([least]) => rounded >= least) ?? [100, ''];
      const digits = suffix || rounded % 100 === 0 ? rounded / size : toDecimal(rounded);
      return minus(cents) + before + localized(digits) + suffix + after;
    },
    amountText: (cents) => localized(toDecimal(cents)),
    rateText: localized,
    readAmount,
    readRate,
  };
}
