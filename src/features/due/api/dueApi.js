import {
  listCustomerDueEntries,
  listDueEntryPage,
} from '../../../database/repositories/dueRepository';
import { baseApi, createPagedQuery, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';
import { changeDueDate } from '../operations/changeDueDate';
import { getDueCounts } from '../operations/getDueCounts';

const dueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDueEntries: build.infiniteQuery({
      ...createPagedQuery(({ database }, dateRange, pageIndex) =>
        listDueEntryPage(database, dateRange, pageIndex),
      ),
      providesTags: ['Due'],
      keepUnusedDataFor: 0,
    }),
    listCustomerDueEntries: build.query({
      queryFn: createQueryFn(({ database }, customerId) =>
        listCustomerDueEntries(database, customerId),
      ),
      providesTags: ['Due'],
    }),
    getDueCounts: build.query({
      queryFn: createQueryFn(getDueCounts),
      providesTags: ['Due'],
    }),
    changeDueDate: build.mutation({
      queryFn: createQueryFn(changeDueDate),
      invalidatesTags: RECORD_TAGS,
    }),
  }),
});

export const {
  useChangeDueDateMutation,
  useGetDueCountsQuery,
  useListCustomerDueEntriesQuery,
  useListDueEntriesInfiniteQuery,
} = dueApi;
