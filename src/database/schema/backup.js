export const BACKUP_SCHEMA = '';
