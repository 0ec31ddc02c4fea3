import { countCustomers } from '../../../database/repositories/customerRepository';
import { PAGE_SIZE } from '../../../database/statements';
import { baseApi, createPagedQuery, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';
import { deleteCustomer } from '../operations/deleteCustomer';
import { findDuplicateNames } from '../operations/findDuplicateNames';
import { listCustomers } from '../operations/listCustomers';
import { saveCustomer } from '../operations/saveCustomer';
import { searchNotes } from '../operations/searchNotes';

const customersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCustomers: build.infiniteQuery({
      ...createPagedQuery(listCustomers),
      providesTags: ['Customer'],
      keepUnusedDataFor: 0,
    }),
    searchNotes: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => (lastPage.length === PAGE_SIZE ? lastPage.at(-1) : undefined),
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        createQueryFn(searchNotes)({ query: queryArg, cursor: pageParam, signal: api.signal }, api),
      providesTags: ['Note'],
      // Removing the cache entry of an outdated query also aborts its signal.
      keepUnusedDataFor: 0,
    }),
    countCustomers: build.query({
      queryFn: createQueryFn(({ database }) => countCustomers(database)),
      providesTags: ['Customer'],
    }),
    findDuplicateNames: build.query({
      queryFn: createQueryFn(findDuplicateNames),
      keepUnusedDataFor: 0,
    }),
    saveCustomer: build.mutation({
      queryFn: createQueryFn(saveCustomer),
      invalidatesTags: [...RECORD_TAGS, 'Draft'],
    }),
    deleteCustomer: build.mutation({
      queryFn: createQueryFn(deleteCustomer),
      invalidatesTags: [...RECORD_TAGS, 'Draft'],
    }),
  }),
});

export const {
  useCountCustomersQuery,
  useDeleteCustomerMutation,
  useFindDuplicateNamesQuery,
  useListCustomersInfiniteQuery,
  useSaveCustomerMutation,
  useSearchNotesInfiniteQuery,
} = customersApi;
