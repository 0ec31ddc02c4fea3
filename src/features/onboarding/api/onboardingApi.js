import { baseApi, createQueryFn } from '../../../store/baseApi';
import { saveProfessionSetup } from '../operations/saveProfessionSetup';

const onboardingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    saveProfessionSetup: build.mutation({
      queryFn: createQueryFn(saveProfessionSetup),
      invalidatesTags: ['Profile', 'ServiceType'],
    }),
  }),
});

export const { useSaveProfessionSetupMutation } = onboardingApi;
