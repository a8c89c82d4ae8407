import type { EventCategory } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { CategoryArt } from './category-art';

interface ArtCardProps {
  scene: EventCategory;
  title: string;
  text?: string | null;
  /** The ways on, beneath the text. */
  children?: ReactNode;
}

/** A message under an illustration, for empty results and invitations. */
export function ArtCard({ scene, title, text, children }: ArtCardProps): ReactNode {
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <CategoryArt category={scene} className="aspect-[3/1] w-full" />
      <View className="gap-1 p-4">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {text ? <Text className="text-center">{text}</Text> : null}
        {children ? (
          <View className="w-full max-w-sm gap-2 self-center pt-3">{children}</View>
        ) : null}
      </View>
    </Card>
  );
}
