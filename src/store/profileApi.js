import { getProfile, updateProfile } from '../database/repositories/profileRepository';
import { baseApi, createQueryFn } from './baseApi';

// The profile is the first read of a launch, so it opens the database. open() is idempotent.
async function loadProfile({ database }) {
  await database.open();
  return getProfile(database);
}

const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      queryFn: createQueryFn(loadProfile),
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation({
      queryFn: createQueryFn(({ database }, changes) => updateProfile(database, changes)),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const { useGetProfileQuery, useUpdateProfileMutation } = profileApi;
