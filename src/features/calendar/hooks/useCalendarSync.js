export function useCalendarSync() {}
