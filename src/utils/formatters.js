import { countCalendarDays, formatIsoDate, formatIsoTime } from './dates';

const SHORT_DATE = { month: 'short', day: 'numeric' };
const LONG_DATE = { weekday: 'long', month: 'long', day: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };

// Constructing an Intl formatter takes milliseconds on Hermes, so each one is built once.
const intlFormatters = new Map();

export function getIntlFormatter(Formatter, locale, options) {
  const cacheKey = `${Formatter.name} ${locale} ${JSON.stringify(options)}`;
  if (!intlFormatters.has(cacheKey)) {
    intlFormatters.set(cacheKey, new Formatter(locale, options));
  }
  return intlFormatters.get(cacheKey);
}

/**
 * Returns the display formatters for `locale`. Dates include the year when it differs from the
 * year of `today` (YYYY-MM-DD). `hourCycle` is Intl's option, and defaults to the locale's.
 */
export function createFormatters(locale, today, hourCycle) {
  // A cached formatter keeps its time zone after the phone changes zone, so local values are
  // formatted as UTC.
  function formatWallClock(isoDate, isoTime, options) {
    const formatter = getIntlFormatter(Intl.DateTimeFormat, locale, {
      ...options,
      timeZone: 'UTC',
    });
    return formatter.format(new Date(`${isoDate}T${isoTime}:00Z`));
  }

  const formatDateParts = (isoDate, options) => formatWallClock(isoDate, '12:00', options);

  function formatDateWithOptionalYear(isoDate, options) {
    const isCurrentYear = isoDate.slice(0, 4) === today.slice(0, 4);
    return formatDateParts(isoDate, isCurrentYear ? options : { ...options, year: 'numeric' });
  }

  const formatDate = isoDate => formatDateWithOptionalYear(isoDate, SHORT_DATE);
  const formatLongDate = isoDate => formatDateWithOptionalYear(isoDate, LONG_DATE);
  const formatTime = isoTime => formatWallClock(today, isoTime, { ...TIME, hourCycle });
  const formatNumber = value => getIntlFormatter(Intl.NumberFormat, locale, {}).format(value);

  /** Formats an ISO timestamp as a time when it is today, otherwise as a date and a time. */
  function formatTimestamp(timestamp) {
    const date = new Date(timestamp);
    const isoDate = formatIsoDate(date);
    const time = formatTime(formatIsoTime(date));
    return isoDate === today ? time : `${formatDate(isoDate)}, ${time}`;
  }

  /** formatCount(1200, 'photo') returns "1,200 photos". */
  function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
    return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
  }

  /** Returns "12 days overdue", "Due today", "Due tomorrow" or "Due in 4 days". */
  function formatDueLabel(dueDate) {
    const dayCount = countCalendarDays(today, dueDate);
    if (dayCount < 0) {
      return `${formatCount(-dayCount, 'day')} overdue`;
    }
    if (dayCount === 0) {
      return 'Due today';
    }
    return dayCount === 1 ? 'Due tomorrow' : `Due in ${formatCount(dayCount, 'day')}`;
  }

  return {
    formatCount,
    formatDate,
    formatDateParts,
    formatDueLabel,
    formatLongDate,
    formatNumber,
    formatTime,
    formatTimestamp,
  };
}
