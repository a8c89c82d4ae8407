import { alertInbox, unreadAlerts, type AlertInbox } from '@buurtbaken/schemas/alerts';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { alertPath, eventPath, reportPath } from '@/lib/alert-message';
import { inboxKey, refreshAlerts } from '@/services/alert-cache';
import { api } from '@/services/api';
import { navigationRef } from '@/services/navigation';
import { pushService } from '@/services/push';
import { itemsOf, usePagedQuery, type PagedQuery } from './use-paged-query';

/** The bell reads it too, so it is always current, and at hand offline. */
export function useAlertInbox(): PagedQuery<AlertInbox> {
  return usePagedQuery({ queryKey: inboxKey, path: '/alerts', schema: alertInbox });
}

export function unreadCountOf({ data }: PagedQuery<AlertInbox>): number {
  return data?.pages[0]?.unreadCount ?? 0;
}

/** Without ids, every alert. */
export async function markAlertsRead(ids?: string[]): Promise<void> {
  await api.post('/alerts/read', unreadAlerts, { ids });
  await refreshAlerts();
}

function pathOfOpenPost(): string | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (!focusManager.isFocused()) return undefined;
  if (route?.name === 'ReportDetail') return reportPath(route.params.id);
  return route?.name === 'EventDetail' ? eventPath(route.params.id) : undefined;
}

function subscribeToOpenPost(onChange: () => void): () => void {
  const stops = [navigationRef.addListener('state', onChange), focusManager.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** Looking at a post reads its alerts, however it was reached. */
export function useReadOnOpen(): void {
  const path = useSyncExternalStore(subscribeToOpenPost, pathOfOpenPost);
  const unreadIds = itemsOf(useAlertInbox().data)
    .filter((alert) => !alert.isRead && alertPath(alert) === path)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (path) void pushService.dismiss(path);
  }, [path]);

  useEffect(() => {
    // Offline, they simply stay unread.
    if (unreadIds) markAlertsRead(unreadIds.split(',')).catch(() => undefined);
  }, [unreadIds]);
}
