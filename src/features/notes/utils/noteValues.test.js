import { resolveNoteValues } from './noteValues';

const serviceTypes = [
  { id: 'drain', intervalDays: 180 },
  { id: 'repair', intervalDays: null },
];
const profile = { defaultIntervalDays: 30 };
const note = { date: '2027-03-01', serviceTypeId: 'drain' };

function getNextDueDate(fields, savedNote = null) {
  return resolveNoteValues(fields, { savedNote, serviceTypes, profile }).nextDueDate;
}

test.each([
  ['follows the type’s interval', { isDefaultDueDate: true }, '2027-08-28'],
  ['falls back to the profile', { isDefaultDueDate: true, serviceTypeId: 'repair' }, '2027-03-31'],
  ['keeps a chosen date', { isDefaultDueDate: false, nextDueDate: '2027-04-04' }, '2027-04-04'],
  ['keeps no follow-up', { isDefaultDueDate: false, nextDueDate: null }, null],
])('a new note’s due date %s', (_, fields, expectedDueDate) => {
  expect(getNextDueDate({ ...note, ...fields })).toBe(expectedDueDate);
});

test.each([
  ['follows a new date while it is the default', '2027-08-28', '2027-08-29'],
  ['stays when it was chosen', '2027-09-15', '2027-09-15'],
  ['stays empty', null, null],
])('a saved note’s due date %s', (_, nextDueDate, expectedDueDate) => {
  expect(getNextDueDate({ date: '2027-03-02' }, { ...note, nextDueDate })).toBe(expectedDueDate);
});
