import { moneyFormat } from './money';

test.each([
  ['en-US', 'USD', ',', '.', '$1.234.567,89'],
  ['de-DE', 'EUR', '.', ',', '1,234,567.89\u00a0€'],
  ['en-IN', 'INR', ',', '\u202f', '₹12\u202f34\u202f567,89'],
  ['da-DK', 'DKK', '.', '’', '1’234’567.89\u00a0kr.'],
])("in %s and %s, the device's %s and %s write and read %s", (locale, currency, decimal, group, text) => {
  const money = moneyFormat(locale, currency, { decimal, group });
  expect(money.format(123_456_789)).toBe(text);
  expect(money.readAmount(text)).toMatchObject({ ok: true, value: 123_456_789 });
  expect(money.amountText(125_050)).toBe(`1250${decimal}50`);
  expect(money.readAmount(`1${group}250`)).toMatchObject({ ok: true, value: 125_000 });
  expect(money.readAmount(`1${decimal}250`).ok).toBe(false);
});
