import { getPaymentBadge } from './labels';

test.each([
  ['COMPLETED', 0, 'Paid'],
  ['COMPLETED', 99, 'Partly refunded'],
  ['COMPLETED', 100, 'Refunded'],
  ['APPROVED', 0, 'Not charged yet'],
  ['UNKNOWN', 0, 'Check in Square'],
])('labels status %s with %i of 100 refunded as "%s"', (status, refundedMinor, expectedLabel) => {
  expect(getPaymentBadge({ status, amountMinor: 100, refundedMinor }).label).toBe(expectedLabel);
});
