// Constructing an Intl formatter takes milliseconds on Hermes, so each one is built once.
const currencyFormatters = new Map();

function getCurrencyFormatter(currency, locale) {
  const cacheKey = `${locale} ${currency}`;
  if (!currencyFormatters.has(cacheKey)) {
    currencyFormatters.set(
      cacheKey,
      new Intl.NumberFormat(locale, { style: 'currency', currency }),
    );
  }
  return currencyFormatters.get(cacheKey);
}

/** `amountMinor` is in the smallest unit of `currency`: 12500 is $125.00 and ¥12,500. */
export function formatMoney(amountMinor, currency, locale) {
  const formatter = getCurrencyFormatter(currency, locale);
  return formatter.format(amountMinor / 10 ** formatter.resolvedOptions().maximumFractionDigits);
}
