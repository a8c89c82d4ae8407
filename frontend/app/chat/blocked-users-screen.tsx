import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UnblockButton } from '@/components/chat/unblock-button';
import { Screen } from '@/components/frame/screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { useBlockedPeople } from '@/hooks/use-blocks';
import { useT } from '@/hooks/use-t';

export function BlockedUsersScreen(): ReactNode {
  const t = useT();
  const query = useBlockedPeople();
  return (
    <Screen title={t('blocks.title')} scroll={false}>
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        keyOf={({ id }) => id}
        renderItem={(person) => (
          <Card className="flex-row flex-wrap items-center justify-end p-3.5">
            <View className="shrink grow basis-44 flex-row items-center gap-3">
              <Avatar person={person} />
              <PersonName person={person} />
            </View>
            <UnblockButton key={person.id} person={person} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="slash"
            tone="neutral"
            text={t('blocks.empty')}
            hint={t('blocks.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
