import { formatMoney } from './money';

test.each([
  [12500, 'USD', 'en-US', '$125.00'],
  [12500, 'JPY', 'en-US', '¥12,500'],
  [5, 'GBP', 'en-GB', '£0.05'],
  [123456, 'EUR', 'de-DE', '1.234,56\u00a0€'],
])('formats %i %s for %s as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatMoney(amountMinor, currency, locale)).toBe(expectedText);
});
