const STATUS_BADGES = {
  APPROVED: { label: 'Not charged yet', tone: 'warning' },
  PENDING: { label: 'Pending', tone: 'warning' },
  COMPLETED: { label: 'Paid', tone: 'success' },
  CANCELED: { label: 'Canceled', tone: 'neutral' },
  FAILED: { label: 'Failed', tone: 'danger' },
};

/** Returns the Badge props for a payment. Square leaves a refunded payment COMPLETED. */
export function getPaymentBadge({ status, amountMinor, refundedMinor }) {
  if (status === 'COMPLETED' && refundedMinor > 0) {
    return refundedMinor < amountMinor
      ? { label: 'Partly refunded', tone: 'accent' }
      : { label: 'Refunded', tone: 'neutral' };
  }
  return STATUS_BADGES[status] ?? { label: 'Check in Square', tone: 'neutral' };
}

export function getMatchReason({ isSamePhone, isSameEmail }) {
  if (isSamePhone && isSameEmail) {
    return 'Same phone and email';
  }
  return isSamePhone ? 'Same phone' : 'Same email';
}
