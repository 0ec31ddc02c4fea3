export function useSquareStartup() {}
