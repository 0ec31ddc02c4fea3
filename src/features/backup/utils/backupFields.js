import { THEME_NAMES } from '../../../theme/createTheme';
import { FONT_NAMES } from '../../../theme/typography';
import { isIsoDate } from '../../../utils/dates';
import { MAX_INTERVAL_DAYS } from '../../../utils/limits';
import { MAX_PHOTO_BYTE_SIZE } from './backupLimits';
import { MAX_UINT32 } from './zip/zipRecords';

// The fields of data.json, each with its predicate. These accept whatever the database can hold,
// which is more than the forms accept. They are plain functions, not yup schemas, because a large
// backup has a million values.

export const BACKUP_SCHEMA_VERSION = 1;

const isText = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isId = value => isText(value) && value !== '';
export const isTimestamp = value => isText(value) && !Number.isNaN(Date.parse(value));

const allowNull = isValid => value => value === null || isValid(value);
const requireOneOf = options => value => options.includes(value);
const requirePattern = pattern => value => isText(value) && pattern.test(value);
const requireArrayOf = isValid => value => Array.isArray(value) && value.every(isValid);
const requireIntegerUpTo = max => value => Number.isInteger(value) && value >= 0 && value <= max;

const isOptionalText = allowNull(isText);
const isIntervalDays = requireIntegerUpTo(MAX_INTERVAL_DAYS);
const isUint32 = requireIntegerUpTo(MAX_UINT32);
const isChecklistItem = item => isText(item?.label) && isBoolean(item.done);

export const PROFILE_FIELDS = {
  trade: isOptionalText,
  defaultIntervalDays: isIntervalDays,
  reminderTime: requirePattern(/^([01]\d|2[0-3]):[0-5]\d$/),
  addToCalendar: isBoolean,
  theme: requireOneOf(THEME_NAMES),
  font: requireOneOf(FONT_NAMES),
  analyticsOptOut: isBoolean,
  businessName: isOptionalText,
  businessPhone: isOptionalText,
};

export const FIELDS_BY_TABLE = {
  serviceTypes: {
    id: isId,
    name: isText,
    intervalDays: allowNull(isIntervalDays),
    checklist: requireArrayOf(isText),
    archived: isBoolean,
    starterKey: isOptionalText,
  },
  customers: {
    id: isId,
    firstName: isText,
    lastName: isOptionalText,
    phone: isOptionalText,
    email: isOptionalText,
    address: isOptionalText,
    notes: isOptionalText,
    squareCustomerId: isOptionalText,
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
  },
  notes: {
    id: isId,
    customerId: isId,
    serviceTypeId: allowNull(isId),
    date: isIsoDate,
    body: isText,
    checklist: requireArrayOf(isChecklistItem),
    nextDueDate: (value, note) => value === null || (isIsoDate(value) && value >= note.date),
    addToCalendar: isBoolean,
    imported: isBoolean,
    createdAt: isTimestamp,
    updatedAt: isTimestamp,
  },
  photos: {
    id: isId,
    noteId: isId,
    position: isUint32,
    // Becomes a file name on the phone: no separator, no percent escape and no leading dot.
    fileName: requirePattern(/^\w[\w.-]{0,127}$/),
    width: isUint32,
    height: isUint32,
    caption: isOptionalText,
    takenAt: isTimestamp,
    byteSize: requireIntegerUpTo(MAX_PHOTO_BYTE_SIZE),
    crc32: isUint32,
    md5: requirePattern(/^[0-9a-f]{32}$/),
  },
  squareSkips: { squareCustomerId: isId },
  squareAliases: { previousSquareCustomerId: isId, squareCustomerId: isId },
};

export const UNIQUE_FIELDS = [
  { table: 'serviceTypes', field: 'id' },
  { table: 'customers', field: 'id' },
  { table: 'notes', field: 'id' },
  { table: 'photos', field: 'id' },
  { table: 'photos', field: 'fileName' },
  { table: 'squareSkips', field: 'squareCustomerId' },
  { table: 'squareAliases', field: 'previousSquareCustomerId' },
];

export const FOREIGN_KEYS = [
  { table: 'notes', field: 'customerId', parentTable: 'customers' },
  { table: 'notes', field: 'serviceTypeId', parentTable: 'serviceTypes' },
  { table: 'photos', field: 'noteId', parentTable: 'notes' },
];
