function selectLatestNote(columns, condition) {
  return `(
    SELECT ${columns} FROM serviceNote AS latest WHERE ${condition}
    ORDER BY latest.date DESC, latest.createdAt DESC, latest.id DESC LIMIT 1
  )`;
}

/** `note` is the SQL alias of a serviceNote row, such as NEW or OLD. */
function selectCustomerLatestNote(columns, note) {
  return selectLatestNote(columns, `latest.customerId = ${note}.customerId`);
}

function selectTypeLatestNoteId(note) {
  return selectLatestNote(
    'latest.id',
    `latest.serviceTypeId = ${note}.serviceTypeId AND latest.customerId = ${note}.customerId`,
  );
}

function deleteStaleDueEntries(condition) {
  return `
    DELETE FROM dueEntry WHERE ${condition} AND NOT EXISTS (
      SELECT 1 FROM expectedDueEntry AS expected
      WHERE expected.noteId = dueEntry.noteId AND expected.dueDate = dueEntry.dueDate
    );`;
}

/** Makes dueEntry equal to expectedDueEntry for the notes whose ids `selectNoteIds` returns. */
function refreshDueEntries(selectNoteIds) {
  return `
    ${deleteStaleDueEntries(`noteId IN (${selectNoteIds})`)}
    INSERT INTO dueEntry (noteId, customerId, dueDate)
    SELECT noteId, customerId, dueDate FROM expectedDueEntry AS expected
    WHERE noteId IN (${selectNoteIds})
      AND NOT EXISTS (SELECT 1 FROM dueEntry WHERE dueEntry.noteId = expected.noteId);`;
}

function refreshCustomerDates(note) {
  return `
    UPDATE customer
    SET (lastJobDate, nextDueDate) = ${selectCustomerLatestNote('latest.date, latest.nextDueDate', note)}
    WHERE id = ${note}.customerId;`;
}

// A change to one note affects only the customer's existing entries and latest notes, so the cost
// does not grow with the length of the history.
function refreshAfterNoteChange(note) {
  return `
    ${refreshCustomerDates(note)}
    ${refreshDueEntries(`
      SELECT noteId FROM dueEntry WHERE customerId = ${note}.customerId
      UNION ALL SELECT ${selectCustomerLatestNote('latest.id', note)}
      UNION ALL SELECT ${selectTypeLatestNoteId(note)}`)}`;
}

export const DUE_SCHEMA = `
-- The definition of a Due entry: the due date of a customer's latest note, and of the customer's
-- latest note of each repeating service type.
CREATE VIEW expectedDueEntry AS
SELECT note.id AS noteId, note.customerId, note.nextDueDate AS dueDate
FROM serviceNote AS note
LEFT JOIN serviceType ON serviceType.id = note.serviceTypeId
WHERE note.nextDueDate IS NOT NULL AND (
  note.id = ${selectCustomerLatestNote('latest.id', 'note')}
  OR (
    serviceType.intervalDays IS NOT NULL AND NOT serviceType.archived
    AND note.id = ${selectTypeLatestNoteId('note')}
  )
);

-- expectedDueEntry, stored so that it can be indexed. A changed date is a DELETE and an INSERT.
CREATE TABLE dueEntry (
  noteId TEXT PRIMARY KEY NOT NULL REFERENCES serviceNote (id) ON DELETE CASCADE,
  customerId TEXT NOT NULL,
  dueDate TEXT NOT NULL
) WITHOUT ROWID;
CREATE INDEX dueEntryByDate ON dueEntry (dueDate);
CREATE INDEX dueEntryByCustomer ON dueEntry (customerId, dueDate);

-- An insert can only add its own entry and replace those of earlier notes. The general refresh opens
-- temporary tables for every row, which would dominate a restore or an import.
CREATE TRIGGER refreshCustomerAfterNoteInsert AFTER INSERT ON serviceNote
WHEN NEW.id = ${selectCustomerLatestNote('latest.id', 'NEW')}
BEGIN ${refreshCustomerDates('NEW')} END;

CREATE TRIGGER addDueAfterNoteInsert AFTER INSERT ON serviceNote
WHEN EXISTS (SELECT 1 FROM expectedDueEntry WHERE noteId = NEW.id)
BEGIN INSERT INTO dueEntry VALUES (NEW.id, NEW.customerId, NEW.nextDueDate); END;

CREATE TRIGGER replaceDueAfterNoteInsert AFTER INSERT ON serviceNote
WHEN EXISTS (
  SELECT 1 FROM serviceNote WHERE customerId = NEW.customerId AND date <= NEW.date AND id != NEW.id
)
BEGIN ${deleteStaleDueEntries('customerId = NEW.customerId')} END;

CREATE TRIGGER refreshDueAfterNoteUpdate
AFTER UPDATE OF serviceTypeId, date, nextDueDate ON serviceNote
BEGIN ${refreshAfterNoteChange('OLD')} ${refreshAfterNoteChange('NEW')} END;

CREATE TRIGGER refreshDueAfterNoteDelete AFTER DELETE ON serviceNote
WHEN EXISTS (SELECT 1 FROM customer WHERE id = OLD.customerId)
BEGIN ${refreshAfterNoteChange('OLD')} END;

CREATE TRIGGER refreshDueAfterServiceTypeUpdate AFTER UPDATE ON serviceType
WHEN OLD.archived != NEW.archived OR (OLD.intervalDays IS NULL) != (NEW.intervalDays IS NULL)
BEGIN ${refreshDueEntries('SELECT id FROM serviceNote WHERE serviceTypeId = NEW.id')} END;
`;
