export const SETTINGS_SCHEMA = `
-- One row. trade is NULL until onboarding completes.
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  trade TEXT,
  defaultIntervalDays INTEGER NOT NULL DEFAULT 180,
  reminderTime TEXT NOT NULL DEFAULT '09:00',
  calendarId TEXT,
  addToCalendar INTEGER NOT NULL DEFAULT 0, -- Last value of the note editor's toggle.
  theme TEXT NOT NULL DEFAULT 'light',
  font TEXT NOT NULL DEFAULT 'system',
  analyticsOptOut INTEGER NOT NULL DEFAULT 0,
  businessName TEXT,
  businessPhone TEXT
);
INSERT INTO profile (id) VALUES (1);

CREATE TABLE serviceType (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  intervalDays INTEGER,
  checklist TEXT NOT NULL, -- JSON array of labels.
  archived INTEGER NOT NULL,
  position INTEGER NOT NULL,
  starterKey TEXT -- Identifies the starter type that this row began as, also after a rename.
);
`;
