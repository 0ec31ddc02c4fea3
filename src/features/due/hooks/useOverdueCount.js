export function useOverdueCount() {}
