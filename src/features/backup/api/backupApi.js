import { baseApi, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';
import { loadBackupStatus, postponeBackupReminder } from '../operations/backupStatus';
import { exportBackup } from '../operations/exportBackup';

// A restore is no endpoint: it passes every record between its steps, and it resets this cache.
const backupApi = baseApi.enhanceEndpoints({ addTagTypes: ['Backup'] }).injectEndpoints({
  endpoints: build => ({
    getBackupStatus: build.query({
      queryFn: createQueryFn(loadBackupStatus),
      providesTags: ['Backup', 'Profile', 'ServiceType', ...RECORD_TAGS],
    }),
    postponeBackupReminder: build.mutation({
      queryFn: createQueryFn(postponeBackupReminder),
      invalidatesTags: ['Backup'],
    }),
    exportBackup: build.mutation({
      queryFn: createQueryFn(exportBackup),
      invalidatesTags: ['Backup'],
    }),
  }),
});

export const {
  useExportBackupMutation,
  useGetBackupStatusQuery,
  usePostponeBackupReminderMutation,
} = backupApi;
