/** `photo` is the SQL alias of a photo row: NEW or OLD. */
function refreshCaptionSearchText(photo) {
  return `
    UPDATE serviceNote SET captionSearchText = coalesce(
      (SELECT group_concat(searchText, ' ') FROM photo WHERE noteId = ${photo}.noteId), ''
    ) WHERE id = ${photo}.noteId;`;
}

export const NOTE_SCHEMA = `
CREATE TABLE serviceNote (
  id TEXT PRIMARY KEY NOT NULL,
  customerId TEXT NOT NULL REFERENCES customer (id) ON DELETE CASCADE,
  serviceTypeId TEXT REFERENCES serviceType (id),
  date TEXT NOT NULL,
  nextDueDate TEXT CHECK (nextDueDate >= date),
  addToCalendar INTEGER NOT NULL, -- The toggle. The next two columns are the sync's result.
  calendarEventId TEXT,
  calendarSync TEXT NOT NULL DEFAULT 'off' CHECK (calendarSync IN ('off', 'synced', 'failed')),
  imported INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL, -- Normalized body.
  captionSearchText TEXT NOT NULL DEFAULT '', -- The searchText of its photos, kept by triggers.
  body TEXT NOT NULL,
  checklist TEXT NOT NULL -- JSON array of { label, done }.
);
CREATE INDEX serviceNoteByCustomer ON serviceNote (customerId, date, createdAt, id);
CREATE INDEX serviceNoteByType ON serviceNote (serviceTypeId, customerId, date, createdAt, id);
-- Holds every searched column, so that a note search reads the index only.
CREATE INDEX serviceNoteByDate
  ON serviceNote (date, createdAt, id, serviceTypeId, searchText, captionSearchText);

CREATE TABLE photo (
  id TEXT PRIMARY KEY NOT NULL,
  noteId TEXT NOT NULL REFERENCES serviceNote (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  fileName TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  caption TEXT,
  takenAt TEXT NOT NULL,
  -- Computed once when the file is written, so that a backup only copies bytes.
  byteSize INTEGER NOT NULL,
  crc32 INTEGER NOT NULL, -- Unsigned.
  md5 TEXT NOT NULL,
  searchText TEXT NOT NULL -- Normalized caption.
);
CREATE INDEX photoByNote ON photo (noteId, position);

CREATE TRIGGER refreshCaptionsAfterPhotoInsert AFTER INSERT ON photo WHEN NEW.searchText != ''
BEGIN ${refreshCaptionSearchText('NEW')} END;

CREATE TRIGGER refreshCaptionsAfterPhotoUpdate AFTER UPDATE OF searchText ON photo
WHEN OLD.searchText != NEW.searchText
BEGIN ${refreshCaptionSearchText('NEW')} END;

CREATE TRIGGER refreshCaptionsAfterPhotoDelete AFTER DELETE ON photo WHEN OLD.searchText != ''
BEGIN ${refreshCaptionSearchText('OLD')} END;

-- A restore fills a staging directory and makes it current in the commit that replaces the rows.
CREATE TABLE photoDirectory (
  name TEXT PRIMARY KEY NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('current', 'staging', 'superseded'))
);
INSERT INTO photoDirectory VALUES ('photos-' || lower(hex(randomblob(8))), 'current');

CREATE TABLE noteDraft (
  noteId TEXT PRIMARY KEY NOT NULL,
  customerId TEXT NOT NULL REFERENCES customer (id) ON DELETE CASCADE,
  savedNoteId TEXT REFERENCES serviceNote (id) ON DELETE CASCADE, -- NULL for a new note.
  content TEXT NOT NULL, -- JSON of { fields, photoChanges }.
  updatedAt TEXT NOT NULL
);
`;
