import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/query-view';
import { Spinner } from '@/components/ui/spinner';
import { ApiError } from '@/lib/api-error';
import type { Preloadable } from './feature';

/**
 * Keeps a screen out of the first script on the web. Unlike `React.lazy`, it draws a screen that
 * was fetched ahead without a flash, and can try again after a failed download.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): Preloadable<Props> & { preload(): Promise<unknown> } {
  const cache: { Loaded?: ComponentType<Props> } = {};

  async function preload(): Promise<typeof cache> {
    cache.Loaded ??= await load();
    return cache;
  }

  function LazyScreen(props: Props): ReactNode {
    const [{ Loaded, failure }, setState] = useState<typeof cache & { failure?: unknown }>({
      ...cache,
    });

    useEffect(() => {
      if (Loaded || failure) return;
      preload().then(setState, (error: unknown) => setState({ failure: error }));
    }, [Loaded, failure]);

    if (Loaded) return <Loaded {...props} />;
    // Anything but a failed download is a fault in the screen's own code.
    if (failure instanceof Error && failure.name !== 'AsyncRequireError') throw failure;
    return (
      <View className="flex-1 justify-center bg-background">
        {failure ? (
          <ErrorState error={new ApiError('offline')} onRetry={() => setState({})} />
        ) : (
          <Spinner />
        )}
      </View>
    );
  }

  return Object.assign(LazyScreen, { preload });
}
