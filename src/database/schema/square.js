export const SQUARE_SCHEMA = `
-- One row. The tokens are in the secure store, never here.
CREATE TABLE squareConnection (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  status TEXT NOT NULL DEFAULT 'disconnected', -- Or 'connected', or 'reconnectRequired'.
  merchantId TEXT,
  lastSyncAt TEXT, -- Start of the last complete payment sync.
  lastCustomerSyncAt TEXT,
  -- Incremented by connect, disconnect and restore. A sync that began earlier stops writing.
  revision INTEGER NOT NULL DEFAULT 0
);
INSERT INTO squareConnection (id) VALUES (1);

CREATE TABLE squareSkip (
  squareCustomerId TEXT PRIMARY KEY NOT NULL
);

-- A merge in Square creates a new customer id, and earlier payments may keep the previous one.
CREATE TABLE squareAlias (
  previousSquareCustomerId TEXT PRIMARY KEY NOT NULL,
  squareCustomerId TEXT NOT NULL
);
CREATE INDEX squareAliasByCustomer ON squareAlias (squareCustomerId);

-- The remaining tables are caches of Square's data.
CREATE TABLE squareCustomer (
  id TEXT PRIMARY KEY NOT NULL,
  firstName TEXT NOT NULL,
  lastName TEXT,
  phone TEXT,
  email TEXT,
  address TEXT,
  notes TEXT,
  updatedAt TEXT,
  sortName TEXT NOT NULL,
  phoneKey TEXT,
  emailKey TEXT
);
CREATE INDEX squareCustomerByName ON squareCustomer (sortName, id);
CREATE INDEX squareCustomerByPhoneKey ON squareCustomer (phoneKey) WHERE phoneKey IS NOT NULL;
CREATE INDEX squareCustomerByEmailKey ON squareCustomer (emailKey) WHERE emailKey IS NOT NULL;

-- Ids that are absent from Square's customer list and were found not to be merged.
CREATE TABLE squareUnlistedCustomer (
  id TEXT PRIMARY KEY NOT NULL
);

CREATE TABLE squarePayment (
  id TEXT PRIMARY KEY NOT NULL,
  squareCustomerId TEXT,
  amountMinor INTEGER NOT NULL, -- Includes tipMinor.
  tipMinor INTEGER NOT NULL,
  refundedMinor INTEGER NOT NULL,
  currency TEXT NOT NULL,
  status TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX squarePaymentByCustomer ON squarePayment (squareCustomerId, createdAt);
`;
