/** `rows` is a SELECT with a WHERE clause that returns noteId, date and eventId. */
export function buildTaskInsert(rows) {
  return `
    INSERT INTO calendarTask (noteId, date, eventId) ${rows}
    ON CONFLICT (noteId, date) DO UPDATE SET
      eventId = coalesce(excluded.eventId, eventId), revision = revision + 1, isDismissed = 0;`;
}

/** `note` is the SQL alias of a serviceNote row. A note without the toggle or a date is skipped. */
function enqueueNote(note, source = '', condition = 'TRUE') {
  return buildTaskInsert(`
    SELECT ${note}.id, ${note}.nextDueDate, ${note}.calendarEventId ${source}
    WHERE ${note}.addToCalendar AND ${note}.nextDueDate IS NOT NULL AND ${condition}`);
}

function enqueueNoteById(noteId) {
  return enqueueNote('note', 'FROM serviceNote AS note', `note.id = ${noteId}`);
}

function enqueueExpectedEvents(condition) {
  return buildTaskInsert(
    `SELECT noteId, dueDate, eventId FROM expectedCalendarEvent WHERE ${condition}`,
  );
}

export const CALENDAR_SCHEMA = `
CREATE INDEX serviceNoteInCalendar ON serviceNote (nextDueDate) WHERE addToCalendar;

-- The notes that must have an event: Due entries with the toggle on.
CREATE VIEW expectedCalendarEvent AS
SELECT dueEntry.noteId, dueEntry.customerId, dueEntry.dueDate, serviceNote.serviceTypeId,
  serviceNote.calendarEventId AS eventId
FROM dueEntry JOIN serviceNote ON serviceNote.id = dueEntry.noteId
WHERE serviceNote.addToCalendar;

-- The sync queue: one row for each date on which a changed note may have an event. It has no
-- foreign key, so that a pending deletion outlives its note.
CREATE TABLE calendarTask (
  noteId TEXT NOT NULL,
  date TEXT NOT NULL,
  eventId TEXT,
  revision INTEGER NOT NULL DEFAULT 0, -- Keeps a task that changes while the sync is running it.
  isDismissed INTEGER NOT NULL DEFAULT 0, -- The user closed the notice that asks for access.
  PRIMARY KEY (noteId, date)
) WITHOUT ROWID;

-- A row makes the sync compare the whole calendar with the records.
CREATE TABLE calendarScanRequest (id INTEGER PRIMARY KEY AUTOINCREMENT);

CREATE TRIGGER enqueueCalendarAfterDueInsert AFTER INSERT ON dueEntry
BEGIN ${enqueueNoteById('NEW.noteId')} END;

CREATE TRIGGER enqueueCalendarAfterDueDelete AFTER DELETE ON dueEntry
BEGIN ${enqueueNoteById('OLD.noteId')} END;

-- This fires on every save, changed or not, which recreates an event that has gone missing.
CREATE TRIGGER enqueueCalendarAfterNoteUpdate
AFTER UPDATE OF addToCalendar, nextDueDate, serviceTypeId ON serviceNote
BEGIN ${enqueueNote('OLD')} ${enqueueNote('NEW')} END;

CREATE TRIGGER enqueueCalendarAfterNoteDelete AFTER DELETE ON serviceNote
WHEN OLD.addToCalendar
BEGIN ${enqueueNote('OLD')} END;

CREATE TRIGGER enqueueCalendarAfterCustomerRename AFTER UPDATE OF firstName, lastName ON customer
WHEN OLD.firstName != NEW.firstName OR OLD.lastName IS NOT NEW.lastName
BEGIN ${enqueueExpectedEvents('customerId = NEW.id')} END;

CREATE TRIGGER enqueueCalendarAfterServiceTypeRename AFTER UPDATE OF name ON serviceType
WHEN OLD.name != NEW.name
BEGIN ${enqueueExpectedEvents('serviceTypeId = NEW.id')} END;

CREATE TRIGGER enqueueCalendarAfterProfileUpdate AFTER UPDATE OF reminderTime, calendarId ON profile
WHEN OLD.reminderTime != NEW.reminderTime OR OLD.calendarId IS NOT NEW.calendarId
BEGIN ${enqueueExpectedEvents('TRUE')} END;

-- A restore commits by switching the photo directory. A synced calendar can then hold events that
-- were moved or added after the backup was made.
CREATE TRIGGER requestCalendarScanAfterRestore AFTER UPDATE OF state ON photoDirectory
WHEN OLD.state != 'current' AND NEW.state = 'current'
BEGIN INSERT INTO calendarScanRequest (id) VALUES (NULL); END;
`;
