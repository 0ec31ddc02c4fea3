import { baseApi, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';
import { exportCustomers } from '../operations/exportCustomers';
import { importCustomers } from '../operations/importCustomers';
import { undoImport } from '../operations/undoImport';

// Previews are not endpoints: usePreview keeps their rows out of the store.
const customerImportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    importCustomers: build.mutation({
      queryFn: createQueryFn(importCustomers),
      invalidatesTags: RECORD_TAGS,
    }),
    undoImport: build.mutation({
      queryFn: createQueryFn(undoImport),
      invalidatesTags: RECORD_TAGS,
    }),
    exportCustomers: build.mutation({ queryFn: createQueryFn(exportCustomers) }),
  }),
});

export const { useImportCustomersMutation, useUndoImportMutation, useExportCustomersMutation } =
  customerImportApi;
