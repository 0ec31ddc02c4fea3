import { listHistoryPage } from '../../../database/repositories/noteRepository';
import { baseApi, createPagedQuery, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';
import { deleteServiceNote } from '../operations/deleteServiceNote';
import { getNoteDetails } from '../operations/getNoteDetails';
import { saveServiceNote } from '../operations/saveServiceNote';

// Saving or deleting a note also deletes its draft.
const CHANGED_TAGS = [...RECORD_TAGS, 'Draft'];

const notesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery({
      ...createPagedQuery(({ database }, customerId, pageIndex) =>
        listHistoryPage(database, customerId, pageIndex),
      ),
      providesTags: ['Note'],
    }),
    getNoteDetails: build.query({
      queryFn: createQueryFn(getNoteDetails),
      providesTags: ['Note'],
    }),
    saveServiceNote: build.mutation({
      queryFn: createQueryFn(saveServiceNote),
      invalidatesTags: CHANGED_TAGS,
    }),
    deleteServiceNote: build.mutation({
      queryFn: createQueryFn(deleteServiceNote),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useDeleteServiceNoteMutation,
  useGetNoteDetailsQuery,
  useListHistoryInfiniteQuery,
  useSaveServiceNoteMutation,
} = notesApi;
