import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { askConfirmation } from '@/store/confirmation';
import { LanguageRow } from './language-row';

const MODERATION = {
  label: 'moderation.title',
  icon: 'shield',
  tone: 'danger',
  to: 'Moderation',
} as const;

const SETTINGS = [
  { label: 'profile.subscription', icon: 'star', tone: 'warning', to: 'Subscription' },
  { label: 'notifications.title', icon: 'bell', tone: 'violet', to: 'NotificationSettings' },
  { label: 'profile.changeHome', icon: 'home', tone: 'primary', to: 'ChangeHome' },
] as const;

const MORE = [
  { label: 'profile.feedback', icon: 'message-square', tone: 'teal', to: 'Feedback' },
  { label: 'blocks.title', icon: 'user-x', tone: 'neutral', to: 'BlockedUsers' },
  { label: 'profile.myData', icon: 'download', tone: 'neutral', to: 'MyData' },
  { label: 'profile.deletion', icon: 'trash-2', tone: 'neutral', to: 'MyData' },
  { label: 'about.title', icon: 'info', tone: 'neutral', to: 'About' },
] as const;

type Entry = typeof MODERATION | (typeof SETTINGS | typeof MORE)[number];

export function AccountMenu(): ReactNode {
  const t = useT();
  const { navigate } = useAppNavigation();
  const me = useMe();
  const signOut = useSignOut();

  const row = ({ label, to, ...look }: Entry): ReactNode => (
    <MenuRow key={label} {...look} label={t(label)} onPress={() => navigate(to)} />
  );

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
        {me.role === 'moderator' && row(MODERATION)}
        {SETTINGS.map(row)}
        <LanguageRow />
      </RowGroup>
      <RowGroup>{MORE.map(row)}</RowGroup>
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
