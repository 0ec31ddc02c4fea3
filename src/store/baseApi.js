import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { PAGE_SIZE } from '../database/statements';
import { serializeError } from '../utils/errors';

/** The tags that any change to customers or notes invalidates. */
export const RECORD_TAGS = ['Customer', 'Note', 'Due'];

/** Features add their endpoints with injectEndpoints, and their own tags with enhanceEndpoints. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: ['Profile', 'ServiceType', 'Draft', ...RECORD_TAGS],
  endpoints: () => ({}),
});

/** Adapts `operation(services, argument)` to an RTK Query `queryFn`. */
export function createQueryFn(operation) {
  return async (argument, { extra: services }) => {
    try {
      return { data: (await operation(services, argument)) ?? null };
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

/**
 * Returns the `build.infiniteQuery` options for `listPage(services, queryArgument, pageIndex)`,
 * which resolves with at most PAGE_SIZE rows.
 */
export function createPagedQuery(listPage) {
  return {
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage, _pages, lastPageIndex) =>
        lastPage.length === PAGE_SIZE ? lastPageIndex + 1 : undefined,
    },
    queryFn: createQueryFn((services, { queryArg, pageParam }) =>
      listPage(services, queryArg, pageParam),
    ),
  };
}
