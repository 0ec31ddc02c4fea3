import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const padNumber = (value, length) => String(value).padStart(length, '0');

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function formatIsoDate(date) {
  const year = padNumber(date.getFullYear(), 4);
  return `${year}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Returns local noon of `isoDate`. Local midnight does not exist on some daylight saving days. */
export function parseIsoDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns true when `value` is a YYYY-MM-DD string that names an existing day. */
export function isIsoDate(value) {
  return (
    typeof value === 'string' &&
    ISO_DATE_PATTERN.test(value) &&
    formatIsoDate(parseIsoDate(value)) === value
  );
}

export function addCalendarDays(isoDate, dayCount) {
  return formatIsoDate(addDays(parseIsoDate(isoDate), dayCount));
}

export function addCalendarMonths(isoDate, monthCount) {
  return formatIsoDate(addMonths(parseIsoDate(isoDate), monthCount));
}

/** Returns a negative count when `endIsoDate` precedes `startIsoDate`. */
export function countCalendarDays(startIsoDate, endIsoDate) {
  return differenceInCalendarDays(parseIsoDate(endIsoDate), parseIsoDate(startIsoDate));
}

/** Returns the local time of `date` as HH:mm. */
export function formatIsoTime(date) {
  return `${padNumber(date.getHours(), 2)}:${padNumber(date.getMinutes(), 2)}`;
}

/** Returns `isoTime` (HH:mm) as a local Date on an arbitrary day with no daylight saving change. */
export function parseIsoTime(isoTime) {
  const [hours, minutes] = isoTime.split(':').map(Number);
  return new Date(2001, 0, 15, hours, minutes);
}
