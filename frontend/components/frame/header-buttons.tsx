import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AlertsButton } from '@/components/alerts/alerts-button';
import { ChatHeaderButton } from '@/components/chat/chat-header-button';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useT } from '@/hooks/use-t';

export function HeaderButtons(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row">
      <ChatHeaderButton />
      <AlertsButton />
      <IconButton
        icon="user"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}
