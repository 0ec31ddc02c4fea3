import { useToday } from '../../../hooks/useToday';
import { useGetDueCountsQuery } from '../api/dueApi';

export function useOverdueCount() {
  const { overdueCount } = useGetDueCountsQuery(useToday(), {
    selectFromResult: ({ data }) => ({ overdueCount: data?.overdue ?? 0 }),
  });
  return overdueCount;
}
