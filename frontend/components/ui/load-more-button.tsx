import type { ReactNode } from 'react';
import { useT } from '@/hooks/use-t';
import { Button } from './button';

interface LoadMoreButtonProps {
  query: { hasNextPage?: boolean; isFetchingNextPage?: boolean; fetchNextPage?(): unknown };
  /** In place of the query's own `fetchNextPage`. */
  onPress?(): void;
}

/** Shown for as long as the query has a next page. */
export function LoadMoreButton({ query, onPress }: LoadMoreButtonProps): ReactNode {
  const t = useT();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={t('common.loadMore')}
      loading={query.isFetchingNextPage}
      onPress={onPress ?? query.fetchNextPage}
    />
  );
}
