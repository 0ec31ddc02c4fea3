import { addCalendarDays, isIsoDate } from '../../../utils/dates';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s.,]+/i;
const TIME_PATTERN = /[T\s,]+(?:at )?\d\d?(?::\d\d.*| ?[ap]m)$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)$/;
const DAY_AND_YEAR_PATTERN = /^\D*(\d\d?)\D+(\d{4}|\d\d)$/;
// Days since SERIAL_EPOCH, as a spreadsheet writes an unformatted date: 1982 to 2064.
const SERIAL_PATTERN = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const MIN_YEAR = 1970;

function buildIsoDate(year, month, day) {
  const century = Number(year) >= MIN_YEAR % 100 ? '19' : '20';
  const fullYear = year.length === 2 ? century + year : year;
  const isoDate = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Number(fullYear) >= MIN_YEAR && isIsoDate(isoDate) ? isoDate : null;
}

/** Returns the index of the month that a word of `text` names or abbreviates, or -1. */
function findMonthIndex(text) {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return MONTH_NAMES.findIndex(name => words.some(word => name.startsWith(word)));
}

function parseUnambiguousDate(text) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    return buildIsoDate(...yearFirst.slice(1).filter(Boolean));
  }
  const serial = SERIAL_PATTERN.exec(text);
  if (serial) {
    return addCalendarDays(SERIAL_EPOCH, Number(serial[1]));
  }
  const monthIndex = findMonthIndex(text);
  const dayAndYear = DAY_AND_YEAR_PATTERN.exec(text);
  if (monthIndex >= 0 && dayAndYear) {
    return buildIsoDate(dayAndYear[2], String(monthIndex + 1), dayAndYear[1]);
  }
  return null;
}

/**
 * Returns `{ text, dayFirst, monthFirst }`: the ISO date under each date order, null where that
 * order gives no date. Returns null when neither does.
 */
export function parseServiceDate(text) {
  const dateText = text.replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(dateText) ?? [];
  const dayFirst = year ? buildIsoDate(year, second, first) : parseUnambiguousDate(dateText);
  const monthFirst = year ? buildIsoDate(year, first, second) : dayFirst;
  return dayFirst || monthFirst ? { text, dayFirst, monthFirst } : null;
}

/**
 * Returns `{ dateOrder }` when `serviceDates` settle it or it makes no difference. Otherwise returns
 * `{ ambiguousDate }`, the date to ask the user about.
 */
export function inferDateOrder(serviceDates) {
  const isDayFirstPossible = serviceDates.every(date => date.dayFirst);
  const isMonthFirstPossible = serviceDates.every(date => date.monthFirst);
  const ambiguousDate = serviceDates.find(
    ({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst,
  );
  if (ambiguousDate && isDayFirstPossible === isMonthFirstPossible) {
    return { ambiguousDate };
  }
  return { dateOrder: isDayFirstPossible ? 'dayFirst' : 'monthFirst' };
}

/** Returns the latest of `serviceDates` that is not after `today` as an ISO date, or null. */
export function getLastServiceDate(serviceDates, dateOrder, today) {
  const isoDates = serviceDates.map(date => date[dateOrder] ?? date.dayFirst ?? date.monthFirst);
  return (
    isoDates
      .filter(isoDate => isoDate <= today)
      .sort()
      .at(-1) ?? null
  );
}
