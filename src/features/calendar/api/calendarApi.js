import { countFailedCalendarNotes } from '../../../database/repositories/calendarEventRepository';
import { dismissCalendarTasks } from '../../../database/repositories/calendarTaskRepository';
import { baseApi, createQueryFn } from '../../../store/baseApi';
import { getCalendarStatus, shouldOfferCalendarAccess } from '../operations/getCalendarStatus';

// The sync is not an endpoint: RTK Query delays every invalidation while a mutation is pending.
const calendarApi = baseApi.enhanceEndpoints({ addTagTypes: ['Calendar'] }).injectEndpoints({
  endpoints: build => ({
    getCalendarStatus: build.query({
      queryFn: createQueryFn(getCalendarStatus),
      providesTags: ['Calendar', 'Profile'],
    }),
    shouldOfferCalendarAccess: build.query({
      queryFn: createQueryFn(shouldOfferCalendarAccess),
      providesTags: ['Calendar', 'Due'],
    }),
    countFailedCalendarNotes: build.query({
      queryFn: createQueryFn(({ database }, owner) => countFailedCalendarNotes(database, owner)),
      providesTags: ['Calendar', 'Note'],
    }),
    dismissCalendarAccessNotice: build.mutation({
      queryFn: createQueryFn(({ database }) => dismissCalendarTasks(database)),
      invalidatesTags: ['Calendar'],
    }),
  }),
});

/** Returns the action that refetches everything read from the calendar or written by the sync. */
export function invalidateCalendar() {
  return calendarApi.util.invalidateTags(['Calendar']);
}

export const {
  useCountFailedCalendarNotesQuery,
  useDismissCalendarAccessNoticeMutation,
  useGetCalendarStatusQuery,
  useShouldOfferCalendarAccessQuery,
} = calendarApi;
