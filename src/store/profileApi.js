import { getProfile, updateProfile } from '../database/repositories/profileRepository';
import { baseApi, createQueryFn } from './baseApi';

const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      queryFn: createQueryFn(({ database }) => getProfile(database)),
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation({
      queryFn: createQueryFn(({ database }, changes) => updateProfile(database, changes)),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const { useGetProfileQuery, useUpdateProfileMutation } = profileApi;
