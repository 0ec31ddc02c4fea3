import { updatePhotoCaption } from '../../../database/repositories/photoRepository';
import { baseApi, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';
import { deletePhoto } from '../operations/deletePhoto';
import { getPhotoDirectoryUri } from '../operations/photoDirectory';

const photosApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // Only a restore changes the directory, and a restore resets the whole cache.
    getPhotoDirectoryUri: build.query({
      queryFn: createQueryFn(getPhotoDirectoryUri),
      keepUnusedDataFor: Infinity,
    }),
    updatePhotoCaption: build.mutation({
      queryFn: createQueryFn(({ database }, { id, caption }) =>
        updatePhotoCaption(database, id, caption),
      ),
      invalidatesTags: RECORD_TAGS,
    }),
    deletePhoto: build.mutation({
      queryFn: createQueryFn(deletePhoto),
      invalidatesTags: RECORD_TAGS,
    }),
  }),
});

export const {
  useDeletePhotoMutation,
  useGetPhotoDirectoryUriQuery,
  useUpdatePhotoCaptionMutation,
} = photosApi;
