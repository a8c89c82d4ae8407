import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/hooks/use-t';
import { ApiError, hasCode } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import { useIsOnline } from '@/store/connectivity';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { Notice } from './notice';

/** What these parts need of a TanStack query. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const t = useT();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} className="flex-row p-3.5">
          <View className="h-[46px] w-[46px] rounded-[14px] bg-subtle" />
          <View className="flex-1 gap-2.5 py-1">
            <View className="h-4 w-3/5 rounded-full bg-subtle" />
            <View className="h-3 rounded-full bg-subtle" />
            <View className="h-3 w-2/5 rounded-full bg-subtle" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const t = useT();
  const isBrokenLink = hasCode(error, 'invalid_input') && 'id' in error.fields;
  if (isBrokenLink || hasCode(error, 'not_found', 'forbidden')) {
    const text = errorText(isBrokenLink ? new ApiError('not_found') : error);
    return <EmptyState icon="eye-off" tone="neutral" text={text} />;
  }
  return (
    <EmptyState
      icon={hasCode(error, 'offline') ? 'wifi-off' : 'alert-triangle'}
      tone="warning"
      text={errorText(error)}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

/** Offers a retry above cached data that could not be refreshed. Offline has its own banner. */
export function StaleNotice({
  query,
  className,
}: {
  query: QueryState;
  className?: string;
}): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  if (!query.error || query.data === undefined || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      text={t('common.notRefreshed')}
      action={{ label: t('common.retryShort'), onPress: () => query.refetch() }}
      className={className}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** In place of the skeleton. */
  loading?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query in each of its states: loading, failed, cached with a retry, and fresh. */
export function QueryView<Data>({ query, loading, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <StaleNotice query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return loading ?? <Skeleton />;
}
