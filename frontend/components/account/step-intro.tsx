import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface StepIntroProps {
  icon: IconSource;
  title: string;
  text: string;
}

/** The question at the top of a step of sign-in or onboarding. */
export function StepIntro({ icon, title, text }: StepIntroProps): ReactNode {
  return (
    <View className="gap-2 py-2">
      <IconTile solid icon={icon} size={52} />
      <Text variant="title" className="pt-2">
        {title}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}
