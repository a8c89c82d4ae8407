import type { Alert } from '@buurtbaken/schemas/alerts';
import { dropFromPages } from './cached-pages';
import { queryClient } from './query-client';

export const inboxKey = ['alerts', 'inbox'];

export async function refreshAlerts(): Promise<void> {
  // Invalidating alone would settle for a first read that is under way, and older than the news.
  await queryClient.cancelQueries({ queryKey: inboxKey });
  await queryClient.invalidateQueries({ queryKey: inboxKey });
}

export function forgetAlertsOf(reportId: string): void {
  void dropFromPages<Alert>(inboxKey, (alert) => alert.reportId === reportId);
}
