import type { HomeChoice } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { HomeChooser } from '@/components/account/home-chooser';
import { useChangeProfile } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/store/toast';

export function ChangeHomeScreen({ navigation }: ScreenProps<'ChangeHome'>): ReactNode {
  const t = useT();
  const change = useChangeProfile();

  async function move(home: HomeChoice): Promise<void> {
    const { neighborhood } = await change.mutateAsync({ home });
    showToast(t('profile.moved', { place: neighborhood?.name ?? '' }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return <HomeChooser title={t('profile.changeHome')} onChoose={move} />;
}
