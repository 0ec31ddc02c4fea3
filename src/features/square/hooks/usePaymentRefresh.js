export function usePaymentRefresh() {}
