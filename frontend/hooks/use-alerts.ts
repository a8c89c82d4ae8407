import { alertInbox, unreadAlerts, type AlertInbox } from '@buurtbaken/schemas/alerts';
import { useQuery } from '@tanstack/react-query';
import { alertPath } from '@/lib/alert-message';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

const alertKeys = {
  all: ['alerts'],
  inbox: ['alerts', 'inbox'],
  unread: ['alerts', 'unread'],
};

export function useAlertInbox(): PagedQuery<AlertInbox> {
  return usePagedQuery({ queryKey: alertKeys.inbox, path: '/alerts', schema: alertInbox });
}

export function useUnreadAlertCount(): number {
  const { data } = useQuery({
    queryKey: alertKeys.unread,
    queryFn: ({ signal }) => api.get('/alerts/unread', unreadAlerts, { signal }),
  });
  return data?.unreadCount ?? 0;
}

export function refreshAlerts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: alertKeys.all });
}

/** Also empties an inbox that is not on screen, so that its cache cannot show the removed post. */
export function refreshAlertsAfterRemoval(): Promise<void> {
  queryClient.removeQueries({ queryKey: alertKeys.inbox, type: 'inactive' });
  return refreshAlerts();
}

/** Without ids, every alert. */
export async function markAlertsRead(ids?: string[]): Promise<void> {
  await api.post('/alerts/read', unreadAlerts, { ids });
  await refreshAlerts();
}

/** For a post that was opened from its notification. */
export async function markAlertsReadFor(path: string): Promise<void> {
  const { items } = await api.get('/alerts', alertInbox);
  const ids = items
    .filter((alert) => !alert.isRead && alertPath(alert) === path)
    .map(({ id }) => id);
  if (ids.length > 0) await markAlertsRead(ids);
}
