import { updateRow } from '../statements';

const PROFILE_ID = 1;

const PROFILE_COLUMNS = [
  'trade',
  'defaultIntervalDays',
  'reminderTime',
  'calendarId',
  'addToCalendar',
  'theme',
  'font',
  'analyticsOptOut',
  'businessName',
  'businessPhone',
];

export async function getProfile(database) {
  const row = await database.getFirst(`SELECT ${PROFILE_COLUMNS.join(', ')} FROM profile`);
  return {
    ...row,
    addToCalendar: Boolean(row.addToCalendar),
    analyticsOptOut: Boolean(row.analyticsOptOut),
  };
}

/** Writes the profile fields present in `changes` and ignores its other keys. */
export async function updateProfile(database, changes) {
  const entries = Object.entries(changes).filter(([key]) => PROFILE_COLUMNS.includes(key));
  await updateRow(database, 'profile', PROFILE_ID, Object.fromEntries(entries));
}
