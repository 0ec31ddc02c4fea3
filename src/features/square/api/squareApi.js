import {
  clearSquareLink,
  deleteSquareSkip,
  insertSquareSkip,
} from '../../../database/repositories/squareLinkRepository';
import {
  countSquareMatches,
  getSquareListCounts,
  linkUnambiguousPairs,
  listLinkedCustomerPage,
  listSquareProfilePage,
} from '../../../database/repositories/squareMatchRepository';
import {
  getSquarePaymentSummary,
  listSquarePaymentPage,
} from '../../../database/repositories/squarePaymentRepository';
import { baseApi, createPagedQuery, createQueryFn } from '../../../store/baseApi';
import { disconnectSquare, getConnection } from '../operations/connection';
import { importProfile } from '../operations/importProfiles';
import { linkCustomer } from '../operations/linkCustomer';

// No endpoint waits for the network: RTK Query delays every invalidation in the app while any
// request is pending. Signing in and syncing run outside it, and dispatch invalidateSquareData.

const MATCH_TAGS = ['Square', 'SquareSkip', 'Customer'];

const createRepositoryQueryFn = repositoryFunction =>
  createQueryFn(({ database }, argument) => repositoryFunction(database, argument));

export const squareApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Square', 'SquareSkip'] })
  .injectEndpoints({
    endpoints: build => ({
      getSquareConnection: build.query({
        queryFn: createQueryFn(getConnection),
        providesTags: ['Square'],
      }),
      countSquareMatches: build.query({
        queryFn: createRepositoryQueryFn(countSquareMatches),
        providesTags: MATCH_TAGS,
      }),
      getSquareListCounts: build.query({
        queryFn: createRepositoryQueryFn(getSquareListCounts),
        providesTags: MATCH_TAGS,
      }),
      listSquareRows: build.infiniteQuery({
        ...createPagedQuery(({ database }, listName, pageIndex) =>
          listName === 'linked'
            ? listLinkedCustomerPage(database, pageIndex)
            : listSquareProfilePage(database, listName, pageIndex),
        ),
        providesTags: MATCH_TAGS,
      }),
      getSquarePaymentSummary: build.query({
        queryFn: createRepositoryQueryFn(getSquarePaymentSummary),
        providesTags: ['Square'],
      }),
      listSquarePayments: build.infiniteQuery({
        ...createPagedQuery(({ database }, squareCustomerId, pageIndex) =>
          listSquarePaymentPage(database, squareCustomerId, pageIndex),
        ),
        providesTags: ['Square'],
      }),
      disconnectSquare: build.mutation({
        queryFn: createQueryFn(disconnectSquare),
        invalidatesTags: ['Square'],
      }),
      linkSquareCustomer: build.mutation({
        queryFn: createQueryFn(linkCustomer),
        invalidatesTags: ['Customer'],
      }),
      linkUnambiguousPairs: build.mutation({
        queryFn: createRepositoryQueryFn(linkUnambiguousPairs),
        invalidatesTags: ['Customer'],
      }),
      unlinkSquareCustomer: build.mutation({
        queryFn: createRepositoryQueryFn(clearSquareLink),
        invalidatesTags: ['Customer'],
      }),
      importSquareProfile: build.mutation({
        queryFn: createQueryFn(importProfile),
        invalidatesTags: ['Customer'],
      }),
      skipSquareProfile: build.mutation({
        queryFn: createRepositoryQueryFn(insertSquareSkip),
        invalidatesTags: ['SquareSkip'],
      }),
      unskipSquareProfile: build.mutation({
        queryFn: createRepositoryQueryFn(deleteSquareSkip),
        invalidatesTags: ['SquareSkip'],
      }),
    }),
  });

/** Returns the action that reloads everything that a sign-in, sync or import can change. */
export function invalidateSquareData() {
  return squareApi.util.invalidateTags(['Square', 'Customer']);
}

export const {
  useCountSquareMatchesQuery,
  useDisconnectSquareMutation,
  useGetSquareConnectionQuery,
  useGetSquareListCountsQuery,
  useGetSquarePaymentSummaryQuery,
  useLinkUnambiguousPairsMutation,
  useListSquarePaymentsInfiniteQuery,
  useListSquareRowsInfiniteQuery,
} = squareApi;
