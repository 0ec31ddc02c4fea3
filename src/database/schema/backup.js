// A photo is inserted only with its note. The columns that other triggers and the calendar sync
// write are not listed, and neither is the appearance.
const CHANGE_EVENTS = {
  ProfileUpdate: `UPDATE OF trade, defaultIntervalDays, reminderTime, businessName, businessPhone
    ON profile`,
  ServiceTypeInsert: 'INSERT ON serviceType',
  ServiceTypeUpdate: 'UPDATE ON serviceType',
  CustomerInsert: 'INSERT ON customer',
  CustomerUpdate: 'UPDATE OF updatedAt, squareCustomerId ON customer',
  CustomerDelete: 'DELETE ON customer',
  NoteInsert: 'INSERT ON serviceNote',
  NoteUpdate: 'UPDATE OF updatedAt ON serviceNote',
  NoteDelete: 'DELETE ON serviceNote',
  PhotoUpdate: 'UPDATE OF caption ON photo',
  PhotoDelete: 'DELETE ON photo',
};

const CHANGE_TRIGGERS = Object.entries(CHANGE_EVENTS).map(
  ([name, event]) => `
CREATE TRIGGER countChangeAfter${name} AFTER ${event}
BEGIN UPDATE backupState SET changeCount = changeCount + 1; END;`,
);

export const BACKUP_SCHEMA = `
-- One row. It belongs to one phone and is left out of backups.
CREATE TABLE backupState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastBackupAt TEXT,
  changeCount INTEGER NOT NULL DEFAULT 0, -- Row changes that the last backup does not hold.
  reminderDate TEXT -- The day from which the reminder shows. NULL until a change is noticed.
);
INSERT INTO backupState (id) VALUES (1);

CREATE INDEX serviceNoteByCreation ON serviceNote (createdAt) WHERE imported = 0;
${CHANGE_TRIGGERS.join('\n')}
`;
