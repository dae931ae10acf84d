import fc from 'fast-check';

import { forAll } from '../../testing/properties';
import { CURRENCIES } from './currencies';
import { LIMITS } from './limits';
import { moneyFormat, toDecimal } from './money';

const dollars = moneyFormat('en-US', 'USD');
const LOCALES =
  `en-US en-GB en-IN en-ZA en-US-u-va-posix fr fr-CA fr-CH de de-AT de-CH es es-MX es-PE sv da nl it
  pt-BR pt-CV kea bg pl ru tr he ar ar-EG ar-MA fa ur hi bn my th ja ko zh`.split(/\s+/);

describe('an amount as typed or pasted', () => {
  test.each([
    ['16.90', 1_690],
    ['2,55', 255],
    ['5,912.00', 591_200],
    ['5.912,00', 591_200],
    ['$90.28', 9_028],
    ['.5', 50],
    ['$.50', 50],
    ['85.', 8_500],
    ['1,250', 125_000],
    ['1,25,000.5', 12_500_050],
    ['1 250,75', 125_075],
    ["1'250.75", 125_075],
    ['007', 700],
    ['US$ 40', 4_000],
    ['40 usd', 4_000],
    ['USD $40.00', 4_000],
    ['$40.00 USD', 4_000],
    ['  16.90\r\n', 1_690],
    ['\u202a16.90\u202c', 1_690],
    ['\u200b$16.90', 1_690],
    ['１６．９０', 1_690],
    ['١٦٫٩٠', 1_690],
    ['१६.९०', 1_690],
    ['10,000,000.00', LIMITS.amount],
    ['', null],
    ['  ', null],
  ])('%j is %p cents', (text, value) => {
    expect(dollars.readAmount(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['1.250', /at most two decimals/],
    ['0,125', /at most two decimals/],
    ['-5', /negative/],
    ['-$5', /negative/],
    ['$-5', /negative/],
    ['−5', /negative/],
    ['5-', /negative/],
    ['($5.00)', /negative/],
    ['1e3', /“e”/],
    ['12abc', /“abc”/],
    ['0x10', /“x”/],
    ['5k', /“k”/],
    ['50¢', /“¢”/],
    ['10%', /“%”/],
    ['12$50', /“\$”/],
    ['40*15', /“\*”/],
    ['100-150', /“-”/],
    ['1O0', /“O”/],
    ['1½', /“½”/],
    ['12⁵⁰', /“⁵⁰”/],
    ['①5', /“①”/],
    ['120\t350', /one number/],
    ['120\n350', /one number/],
    ['12 50', /commas, points and spaces/],
    ['1,2,3', /commas, points and spaces/],
    ['1..5', /commas, points and spaces/],
    ['12.10.2026', /commas, points and spaces/],
    ['1,250 000', /commas, points and spaces/],
    ['.', /Enter a number/],
    ['$', /Enter a number/],
    ['10,000,000.01', /more than \$10,000,000.00/],
    ['9'.repeat(400), /more than/],
  ])('%j is refused with its cause', (text, message) => {
    expect(dollars.readAmount(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  test.each([
    ['de', 'EUR', '1.250', 125_000],
    ['de', 'EUR', '16.90', 1_690],
    ['de', 'EUR', '1,250', undefined],
    ['fr', 'EUR', '1.250', undefined],
    ['bg', 'EUR', '1,250', undefined],
    ['ar-MA', 'MAD', '١٫٢٥٠', undefined],
    ['da', 'DKK', 'kr.50', 5_000],
    ['sv', 'SEK', 'kr.50', undefined],
    ['en-PK', 'PKR', 'Rs.50', undefined],
    ['es-PE', 'PEN', 'S/.50', undefined],
    ['en-ZM', 'ZMW', 'K5', 500],
    ['en-ZM', 'ZMW', '5K', undefined],
  ])('in %s with %s, %j is %p cents', (locale, currency, text, value) => {
    expect(moneyFormat(locale, currency).readAmount(text).value).toBe(value);
  });

  test('whatever is accepted has exactly the digits that were typed', () => {
    const keys = fc.constantFrom(..."0011255789..,, '$-e\t²", 'USD');
    forAll(
      fc.array(keys, { minLength: 1, maxLength: 8 }),
      (typed) => {
        const { value } = dollars.readAmount(typed.join(''));
        const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
        if (typeof value === 'number') expect(significant(String(value))).toBe(significant(typed.join('')));
      },
      5_000,
    );
  });
});

describe('a rate as typed', () => {
  test.each([
    ['12.5', 12.5],
    ['12,5 %', 12.5],
    ['%40', 40],
    ['2.3', 2.3],
    ['100', 100],
    ['', null],
    ['100.01', undefined],
    ['33.333', undefined],
    ['1%5', undefined],
    ['$10', undefined],
  ])('%j is %p', (text, value) => {
    expect(dollars.readRate(text).value).toBe(value);
  });
});

describe.each(LOCALES)('in %s', (locale) => {
  test('an amount in any currency reads back from its display and from its field', () => {
    const unread = CURRENCIES.flatMap((currency) => {
      const money = moneyFormat(locale, currency);
      return [5, 125_000, 123_456_789].flatMap((cents) =>
        [money.format(cents), money.amountText(cents)].filter(
          (text) => money.readAmount(text).value !== cents,
        ),
      );
    });
    expect(unread).toEqual([]);
  });

  test('any amount and any rate read back', () => {
    const money = moneyFormat(locale, 'EUR');
    forAll(
      fc.tuple(fc.nat(LIMITS.amount), fc.nat(10_000)),
      ([cents, basisPoints]) => {
        expect(money.readAmount(money.format(cents)).value).toBe(cents);
        expect(money.readRate(money.rateText(basisPoints / 100)).value).toBe(basisPoints / 100);
      },
      50,
    );
  });
});

test('a region that Intl rejects still gets a format', () => {
  expect(moneyFormat('en-US@posix', 'USD').format(125_000)).toBe('$1,250.00');
});

test('an engine that ignores the numbering system still gives Latin digits and a symbol', () => {
  const { NumberFormat } = Intl;
  const hermesOnIos = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, { ...options, numberingSystem: undefined }),
    );
  const money = moneyFormat('ar-EG', 'USD');
  hermesOnIos.mockRestore();
  expect([money.symbol, money.format(125_000)]).toEqual(['$', '$1,250.00']);
});

test('every currency has two decimals, and a sign shows where it is asked for', () => {
  expect(moneyFormat('en-US', 'JPY').format(125_050)).toBe('¥1,250.50');
  expect([4_000, -1_500, 0].map(dollars.signed)).toEqual(['+$40.00', '−$15.00', '$0.00']);
  expect([0, 5, -1_500].map(toDecimal)).toEqual(['0.00', '0.05', '-15.00']);
});

test.each([
  [0, '$0'],
  [1, '$0.01'],
  [1_234, '$12.34'],
  [9_999, '$99.99'],
  [12_345, '$123'],
  [25_000, '$250'],
  [99_960, '$1K'],
  [150_000, '$1.5K'],
  [-150_000, '−$1.5K'],
  [99_999_999, '$1M'],
  [1_000_000_000, '$10M'],
  [250_000_000_000, '$2.5B'],
])('%i cents is %s on an axis', (cents, label) => {
  expect(dollars.compact(cents)).toBe(label);
});

test("an axis label follows the region's marks and the side of its symbol", () => {
  expect(moneyFormat('de', 'EUR').compact(150_000)).toBe('1,5K\u00a0€');
  expect(moneyFormat('bg', 'EUR').compact(150_000)).toBe('1,5K\u00a0€');
});

test.each([
  ['41.25+21.65', 6_290],
  ['$1,250 + 2,55 + .5', 125_305],
  ['40+', 4_000],
  ['40++5', undefined],
  ['+5', undefined],
  ['40+-5', undefined],
  ['10,000,000+0.01', undefined],
])('the sum %j reads as %p', (typed, amount) => {
  expect(moneyFormat('en-US', 'USD').readAmount(typed).value).toBe(amount);
});

test.each(['en-US', 'de-DE'])('in %s a tax rate has three decimals after either mark', (locale) => {
  expect(
    ['8.875', '8,875 %', '8.8751'].map((typed) => moneyFormat(locale, 'USD').readRate(typed, 3).value),
  ).toEqual([8.875, 8.875, undefined]);
});
