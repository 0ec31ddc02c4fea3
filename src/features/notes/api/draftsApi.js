import { listDraftSummaries } from '../../../database/repositories/draftRepository';
import { baseApi, createQueryFn } from '../../../store/baseApi';
import { discardDraft, openDraft, saveDraft } from '../operations/drafts';

const draftsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDrafts: build.query({
      queryFn: createQueryFn(({ database }) => listDraftSummaries(database)),
      // A draft shows its customer's name, and is deleted with its customer.
      providesTags: ['Draft', 'Customer'],
    }),
    // Read once per editor, which then holds the current draft.
    openDraft: build.query({ queryFn: createQueryFn(openDraft), keepUnusedDataFor: 0 }),
    saveDraft: build.mutation({ queryFn: createQueryFn(saveDraft), invalidatesTags: ['Draft'] }),
    discardDraft: build.mutation({
      queryFn: createQueryFn(discardDraft),
      invalidatesTags: ['Draft'],
    }),
  }),
});

export const {
  useDiscardDraftMutation,
  useListDraftsQuery,
  useOpenDraftQuery,
  useSaveDraftMutation,
} = draftsApi;
