import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useCalendarFeed, useChangeCalendarFeed } from '@/hooks/use-calendar-feed';
import { useT } from '@/hooks/use-t';
import { subscribeInCalendar } from '@/services/outside-apps';
import { askConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

function FeedActions({ url }: { url: string | null }): ReactNode {
  const t = useT();
  const { mutate, isPending } = useChangeCalendarFeed();

  async function revoke(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('events.feed.revokeTitle'),
      message: t('events.feed.revokeMessage'),
      confirmLabel: t('events.feed.revoke'),
      destructive: true,
    });
    if (isConfirmed) mutate('revoke');
  }

  if (!url) {
    return (
      <Button
        icon="link"
        label={t('events.feed.create')}
        loading={isPending}
        onPress={() => mutate('create')}
      />
    );
  }
  return (
    <>
      <View className="rounded-xl bg-subtle p-3">
        <Text selectable className="text-sm">
          {url}
        </Text>
      </View>
      <Text variant="caption">{t('events.feed.private')}</Text>
      <Button
        icon="calendar"
        label={t('events.feed.open')}
        onPress={() => subscribeInCalendar(url)}
      />
      <Button
        variant="secondary"
        icon="copy"
        label={t('events.feed.copy')}
        onPress={async () => (await setStringAsync(url)) && showToast(t('common.linkCopied'))}
      />
      <Button
        variant="dangerSoft"
        label={t('events.feed.revoke')}
        loading={isPending}
        onPress={() => void revoke()}
      />
    </>
  );
}

export function CalendarFeedSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const feed = useCalendarFeed();
  return (
    <Sheet title={t('events.feed.title')} onClose={onClose}>
      <Text>{t('events.feed.explanation')}</Text>
      <QueryView query={feed} loading={<Spinner />}>
        {({ url }) => <FeedActions url={url} />}
      </QueryView>
    </Sheet>
  );
}
