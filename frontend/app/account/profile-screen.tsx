import { useState, type ReactNode } from 'react';
import { AccountMenu } from '@/components/account/account-menu';
import { ProfileCard } from '@/components/account/profile-card';
import { MyEvents } from '@/components/events/my-events';
import { Screen } from '@/components/frame/screen';
import { MyHelpPosts } from '@/components/help/my-help-posts';
import { MyReports } from '@/components/reports/my-reports';
import { Section } from '@/components/ui/card';
import { Segmented } from '@/components/ui/segmented';
import { useT } from '@/hooks/use-t';

const PARTS = ['account', 'myPosts'] as const;

export function ProfileScreen(): ReactNode {
  const t = useT();
  const [part, setPart] = useState<(typeof PARTS)[number]>('account');
  return (
    <Screen title={t('profile.title')}>
      <ProfileCard />
      <Segmented
        label={t('profile.title')}
        options={PARTS.map((value) => ({ value, label: t(`profile.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {part === 'account' ? (
        <AccountMenu />
      ) : (
        <>
          <MyReports />
          <MyEvents />
          <Section title={t('profile.myHelpPosts')}>
            <MyHelpPosts />
          </Section>
        </>
      )}
    </Screen>
  );
}
