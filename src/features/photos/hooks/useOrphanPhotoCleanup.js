export function useOrphanPhotoCleanup() {}
