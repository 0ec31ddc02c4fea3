import { BackupScreen } from './screens/BackupScreen';

export const BACKUP_ROUTES = [{ name: 'Backup', component: BackupScreen }];
