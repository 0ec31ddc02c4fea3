import { getIntlFormatter } from './formatters';

/** `amountMinor` is in the smallest unit of `currency`: 12500 is $125.00 and ¥12,500. */
export function formatMoney(amountMinor, currency, locale) {
  const formatter = getIntlFormatter(Intl.NumberFormat, locale, { style: 'currency', currency });
  return formatter.format(amountMinor / 10 ** formatter.resolvedOptions().maximumFractionDigits);
}
