import { getCommute } from '@shuttle/domain/contract/commute';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { PERSISTED } from '../../api/query-persistence';

export function useCommuteQuery() {
  return useQuery({
    queryKey: ['bookings', 'commute'],
    queryFn: () => callApi(getCommute),
    ...PERSISTED,
  });
}
