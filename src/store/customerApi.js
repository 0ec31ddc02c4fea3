import { getCustomer } from '../database/repositories/customerRepository';
import { getHistorySummary } from '../database/repositories/noteRepository';
import { baseApi, createQueryFn } from './baseApi';

// These reads are shared by several features. The customers feature holds the list and the writes.
const customerApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCustomer: build.query({
      queryFn: createQueryFn(({ database }, customerId) => getCustomer(database, customerId)),
      providesTags: ['Customer'],
    }),
    getHistorySummary: build.query({
      queryFn: createQueryFn(({ database }, customerId) => getHistorySummary(database, customerId)),
      providesTags: ['Note'],
    }),
  }),
});

export const { useGetCustomerQuery, useGetHistorySummaryQuery } = customerApi;
