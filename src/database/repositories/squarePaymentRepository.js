import { getPageParameters, upsertRows } from '../statements';

const LATEST_PAYMENT_COUNT = 3;

// Takes the Square customer id twice, and includes the ids from before any merge.
const CUSTOMER_PAYMENTS = `squarePayment WHERE squareCustomerId IN (
  SELECT ? UNION SELECT previousSquareCustomerId FROM squareAlias WHERE squareCustomerId = ?
)`;

export async function upsertSquarePaymentRows(database, rows) {
  await upsertRows(database, 'squarePayment', rows);
}

function listPayments(database, squareCustomerId, [limit, offset]) {
  return database.getAll(
    `SELECT id, amountMinor, tipMinor, refundedMinor, currency, status, createdAt
     FROM ${CUSTOMER_PAYMENTS} ORDER BY createdAt DESC, id LIMIT ? OFFSET ?`,
    [squareCustomerId, squareCustomerId, limit, offset],
  );
}

export function listSquarePaymentPage(database, squareCustomerId, pageIndex) {
  return listPayments(database, squareCustomerId, getPageParameters(pageIndex));
}

/**
 * Each of `totals` is the completed payments in one currency, less their refunds. `isUnlisted` is
 * true for a profile that was deleted or belongs to another merchant.
 */
export async function getSquarePaymentSummary(database, squareCustomerId) {
  const currencyRows = await database.getAll(
    `SELECT currency, count(*) AS paymentCount,
       sum(iif(status = 'COMPLETED', amountMinor - refundedMinor, 0)) AS paidMinor
     FROM ${CUSTOMER_PAYMENTS} GROUP BY currency ORDER BY paymentCount DESC, currency`,
    [squareCustomerId, squareCustomerId],
  );
  const unlistedRow = await database.getFirst(
    'SELECT id FROM squareUnlistedCustomer WHERE id = ?',
    [squareCustomerId],
  );
  return {
    isUnlisted: Boolean(unlistedRow),
    paymentCount: currencyRows.reduce((sum, row) => sum + row.paymentCount, 0),
    totals: currencyRows.map(({ currency, paidMinor }) => ({ currency, paidMinor })),
    latestPayments: await listPayments(database, squareCustomerId, [LATEST_PAYMENT_COUNT, 0]),
  };
}
