import { getPageParameters } from '../statements';

// Matching is a join on the indexed phoneKey and emailKey columns. A NULL key equals nothing.
// The functions below return SQL conditions over the table aliases that they are given.

const MAX_CANDIDATE_COUNT = 20;

const buildSameContact = (left, right) =>
  `(${left}.phoneKey = ${right}.phoneKey OR ${left}.emailKey = ${right}.emailKey)`;

const buildIsUnlinked = profile =>
  `NOT EXISTS (SELECT 1 FROM customer WHERE squareCustomerId = ${profile}.id)`;

const buildIsUndecided = profile =>
  `${buildIsUnlinked(profile)} AND ${profile}.id NOT IN (SELECT squareCustomerId FROM squareSkip)`;

/** The FROM and WHERE clauses of the unlinked customers that fit `profile`. */
const buildCandidates = candidate =>
  `customer AS ${candidate}
   WHERE ${buildSameContact(candidate, 'profile')} AND ${candidate}.squareCustomerId IS NULL`;

const HAS_CANDIDATE = `EXISTS (SELECT 1 FROM ${buildCandidates('candidate')})`;

const HAS_OTHER_PROFILE = `EXISTS (
  SELECT 1 FROM squareCustomer AS otherProfile
  WHERE ${buildSameContact('otherProfile', 'candidate')} AND otherProfile.id != profile.id
    AND ${buildIsUndecided('otherProfile')}
)`;

const SAME_CONTACT_CUSTOMERS = `customer WHERE ${buildSameContact('customer', 'profile')}`;

const PROFILES_BY_LIST_NAME = {
  matches: `squareCustomer AS profile WHERE ${buildIsUndecided('profile')} AND ${HAS_CANDIDATE}`,
  unmatched: `squareCustomer AS profile
    WHERE ${buildIsUndecided('profile')} AND NOT ${HAS_CANDIDATE}`,
  skipped: `squareCustomer AS profile
    WHERE profile.id IN (SELECT squareCustomerId FROM squareSkip) AND ${buildIsUnlinked('profile')}`,
};

// A profile with the phone or email of a linked customer is probably a duplicate in Square.
const IS_IMPORTABLE = `NOT EXISTS (SELECT 1 FROM ${SAME_CONTACT_CUSTOMERS})`;

// `pair` holds each undecided profile with each customer that has the same phone or email. A pair
// is unambiguous when the profile fits one unlinked customer only, and that customer one profile.
const WITH_PAIRS = `WITH
  pair AS MATERIALIZED (
    SELECT profile.rowid AS profileRowId, customer.rowid AS customerRowId,
      customer.squareCustomerId IS NULL AS isCandidate
    FROM squareCustomer AS profile CROSS JOIN customer ON ${buildSameContact('customer', 'profile')}
    WHERE ${buildIsUndecided('profile')}
  ),
  unambiguousPair AS MATERIALIZED (
    SELECT profileRowId, customerRowId FROM pair WHERE isCandidate GROUP BY profileRowId
    HAVING count(*) = 1
      AND customerRowId IN (SELECT customerRowId FROM pair GROUP BY 1 HAVING count(*) = 1)
  )`;

export async function countSquareMatches(database) {
  const row = await database.getFirst(
    `SELECT count(*) AS matchCount FROM ${PROFILES_BY_LIST_NAME.matches}`,
  );
  return row.matchCount;
}

/** Returns the size of each list, and how many rows "Confirm all" and "Import all" would take. */
export async function getSquareListCounts(database) {
  const { undecided, paired, ...counts } = await database.getFirst(
    `${WITH_PAIRS} SELECT
       (SELECT count(*) FROM squareCustomer AS profile WHERE ${buildIsUndecided('profile')}) AS undecided,
       (SELECT count(DISTINCT profileRowId) FROM pair) AS paired,
       (SELECT count(DISTINCT profileRowId) FROM pair WHERE isCandidate) AS matches,
       (SELECT count(*) FROM unambiguousPair) AS unambiguous,
       (SELECT count(*) FROM ${PROFILES_BY_LIST_NAME.skipped}) AS skipped,
       (SELECT count(*) FROM customer WHERE squareCustomerId IS NOT NULL) AS linked`,
  );
  return { ...counts, unmatched: undecided - counts.matches, importable: undecided - paired };
}

/**
 * Returns one page of the profiles in `listName`. `candidates` are the unlinked customers that fit,
 * and `linkedCustomerName` is a linked customer with the same phone or email, or null.
 */
export async function listSquareProfilePage(database, listName, pageIndex) {
  const rows = await database.getAll(
    `SELECT id, firstName, lastName, phone, email, (
       SELECT json_group_array(json(candidateJson)) FROM (
         SELECT json_object(
           'id', id, 'firstName', firstName, 'lastName', lastName,
           'phone', phone, 'email', email, 'address', address,
           'isSamePhone', phoneKey = profile.phoneKey, 'isSameEmail', emailKey = profile.emailKey,
           'hasOtherProfile', ${HAS_OTHER_PROFILE}
         ) AS candidateJson
         FROM ${buildCandidates('candidate')} LIMIT ${MAX_CANDIDATE_COUNT}
       )
     ) AS candidates, (
       SELECT firstName || ifnull(' ' || lastName, '') FROM ${SAME_CONTACT_CUSTOMERS}
         AND +squareCustomerId IS NOT NULL LIMIT 1
     ) AS linkedCustomerName
     FROM ${PROFILES_BY_LIST_NAME[listName]} ORDER BY sortName, id LIMIT ? OFFSET ?`,
    getPageParameters(pageIndex),
  );
  return rows.map(row => ({ ...row, candidates: JSON.parse(row.candidates) }));
}

/** Returns one page of linked customers. `squareName` is null when Square does not list the link. */
export function listLinkedCustomerPage(database, pageIndex) {
  return database.getAll(
    `SELECT customer.id, customer.firstName, customer.lastName, squareCustomerId,
       profile.firstName || ifnull(' ' || profile.lastName, '') AS squareName
     FROM customer LEFT JOIN squareCustomer AS profile ON profile.id = squareCustomerId
     WHERE squareCustomerId IS NOT NULL
     ORDER BY customer.sortName, customer.id LIMIT ? OFFSET ?`,
    getPageParameters(pageIndex),
  );
}

/** Links every unambiguous pair in one statement, and returns how many there were. */
export async function linkUnambiguousPairs(database) {
  const { changes } = await database.run(
    `${WITH_PAIRS}
     UPDATE customer SET squareCustomerId = profile.id
     FROM unambiguousPair JOIN squareCustomer AS profile ON profile.rowid = profileRowId
     WHERE customer.rowid = customerRowId`,
  );
  return changes;
}

export function listImportableProfiles(database) {
  return database.getAll(`SELECT * FROM squareCustomer AS profile
     WHERE ${buildIsUndecided('profile')} AND ${IS_IMPORTABLE}`);
}

/** Returns the profiles among `ids` that no customer is linked to. */
export function listUnlinkedProfiles(database, ids) {
  return database.getAll(
    `SELECT * FROM squareCustomer AS profile
     WHERE id IN (SELECT value FROM json_each(?)) AND ${buildIsUnlinked('profile')}`,
    [JSON.stringify(ids)],
  );
}
