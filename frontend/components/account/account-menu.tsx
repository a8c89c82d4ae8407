import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { askConfirmation } from '@/store/confirmation';
import { LanguageRow } from './language-row';

export function AccountMenu(): ReactNode {
  const t = useT();
  const { navigate } = useAppNavigation();
  const me = useMe();
  const signOut = useSignOut();

  async function signOutEverywhere(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('profile.signOutEverywhereTitle'),
      message: t('profile.signOutEverywhereText'),
      confirmLabel: t('profile.signOut'),
      destructive: true,
    });
    if (isConfirmed) signOut.mutate('everywhere');
  }

  return (
    <>
      <RowGroup>
        {me.role === 'moderator' && (
          <MenuRow
            icon="shield"
            tone="danger"
            label={t('moderation.title')}
            onPress={() => navigate('Moderation')}
          />
        )}
        <MenuRow
          icon="star"
          tone="warning"
          label={t('profile.subscription')}
          onPress={() => navigate('Subscription')}
        />
        <MenuRow
          icon="bell"
          tone="violet"
          label={t('notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
        <MenuRow
          icon="home"
          label={t('profile.changeHome')}
          onPress={() => navigate('ChangeHome')}
        />
        <LanguageRow />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon="message-square"
          tone="teal"
          label={t('profile.feedback')}
          onPress={() => navigate('Feedback')}
        />
        <MenuRow
          icon="user-x"
          tone="neutral"
          label={t('blocks.title')}
          onPress={() => navigate('BlockedUsers')}
        />
        <MenuRow
          icon="download"
          tone="neutral"
          label={t('profile.myData')}
          onPress={() => navigate('MyData')}
        />
        <MenuRow
          icon="trash-2"
          tone="neutral"
          label={t('profile.deletion')}
          onPress={() => navigate('MyData')}
        />
        <MenuRow
          icon="info"
          tone="neutral"
          label={t('about.title')}
          onPress={() => navigate('About')}
        />
      </RowGroup>
      <Button
        variant="outline"
        icon="log-out"
        label={t('profile.signOut')}
        onPress={() => signOut.mutate('here')}
      />
      <Button
        variant="ghost"
        size="small"
        label={t('profile.signOutEverywhere')}
        loading={signOut.isPending && signOut.variables === 'everywhere'}
        onPress={signOutEverywhere}
        className="-mt-2 self-center"
      />
    </>
  );
}
