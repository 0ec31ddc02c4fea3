export function useBackupCleanup() {}
