import {
  listServiceTypes,
  updateServiceTypeArchived,
  upsertServiceTypes,
} from '../../../database/repositories/serviceTypeRepository';
import { baseApi, createQueryFn, RECORD_TAGS } from '../../../store/baseApi';

// A type's name, interval and archived flag all show in notes and Due entries.
const CHANGED_TAGS = ['ServiceType', ...RECORD_TAGS];

const serviceTypesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listServiceTypes: build.query({
      queryFn: createQueryFn(({ database }) => listServiceTypes(database)),
      providesTags: ['ServiceType'],
    }),
    saveServiceType: build.mutation({
      queryFn: createQueryFn(({ database }, serviceType) =>
        upsertServiceTypes(database, [serviceType]),
      ),
      invalidatesTags: CHANGED_TAGS,
    }),
    setServiceTypeArchived: build.mutation({
      queryFn: createQueryFn(({ database }, { id, archived }) =>
        updateServiceTypeArchived(database, id, archived),
      ),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListServiceTypesQuery,
  useSaveServiceTypeMutation,
  useSetServiceTypeArchivedMutation,
} = serviceTypesApi;
