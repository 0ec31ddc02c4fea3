export const CUSTOMER_SCHEMA = `
CREATE TABLE customer (
  id TEXT PRIMARY KEY NOT NULL,
  firstName TEXT NOT NULL,
  lastName TEXT,
  phone TEXT,
  email TEXT,
  address TEXT,
  notes TEXT,
  squareCustomerId TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  -- Derived by customerRepository, because the phone's SQLite folds ASCII case only.
  sortName TEXT NOT NULL,
  searchText TEXT NOT NULL,
  phoneKey TEXT,
  emailKey TEXT,
  -- Derived from the latest note by the triggers in DUE_SCHEMA.
  lastJobDate TEXT,
  nextDueDate TEXT
);

-- Each sort index ends in searchText, so that a search reads the index only.
CREATE INDEX customerByName ON customer (sortName, id, searchText);
CREATE INDEX customerByLastJob ON customer (lastJobDate DESC, sortName, id, searchText);
CREATE INDEX customerByNextDue
  ON customer (nextDueDate IS NULL, nextDueDate, sortName, id, searchText);
CREATE INDEX customerByPhoneKey ON customer (phoneKey) WHERE phoneKey IS NOT NULL;
CREATE INDEX customerByEmailKey ON customer (emailKey) WHERE emailKey IS NOT NULL;
CREATE INDEX customerBySquareId ON customer (squareCustomerId) WHERE squareCustomerId IS NOT NULL;
`;
