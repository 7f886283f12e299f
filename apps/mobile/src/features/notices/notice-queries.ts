import { getUnreadNotices, listNotices, markNoticesRead } from '@shuttle/domain/contract/notices';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { useApiMutation } from '../../api/queries';
import { PERSISTED } from '../../api/query-persistence';
import { openPath } from '../../navigation/navigate';
import type { TappedNotice } from '../../platform/types';

export function fetchNotices(query: { after?: string }) {
  return callApi(listNotices, { query });
}

export function useUnreadNotices() {
  return useQuery({
    queryKey: ['notices', 'unread'],
    queryFn: () => callApi(getUnreadNotices),
    ...PERSISTED,
  });
}

export function useOpenNotice(): (notice: TappedNotice) => void {
  const markRead = useApiMutation(markNoticesRead, 'notices');
  return ({ id, link }) => {
    markRead.mutate({ body: { id } });
    // Only a screen of this app, whatever a push claims.
    openPath(link && /^\/\w/.test(link) ? link : '/inbox');
  };
}
