import { baseApi, createQueryFn } from '../../../store/baseApi';
import { shareReport } from '../operations/shareReport';

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    shareReport: build.mutation({ queryFn: createQueryFn(shareReport) }),
  }),
});

export const { useShareReportMutation } = reportsApi;
