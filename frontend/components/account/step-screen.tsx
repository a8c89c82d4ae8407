import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/frame/screen';
import type { IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { cn } from '@/lib/cn';

export interface StepFrame {
  title: string;
  /** Draws how far the resident is. The title says the same in words. */
  progress?: { step: number; steps: number };
  onBack?(): void;
}

interface StepScreenProps extends StepFrame {
  icon?: IconSource;
  question: string;
  explanation: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** One question of sign-in, onboarding or a move. */
export function StepScreen({
  progress,
  icon,
  question,
  explanation,
  children,
  ...screen
}: StepScreenProps): ReactNode {
  // Steps replace each other without navigating, of which a screen reader would say nothing.
  useAnnouncement(question);
  return (
    <Screen {...screen}>
      {progress && (
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({ length: progress.steps }, (_, index) => (
            <View
              key={index}
              className={cn(
                'h-1.5 flex-1 rounded-full',
                index < progress.step ? 'bg-primary' : 'bg-input/30',
              )}
            />
          ))}
        </View>
      )}
      <View className="gap-2 py-2">
        {icon && (
          // On a low screen, the field and the keyboard need the room.
          <View className="hidden pb-2 [@media(min-height:700px)]:flex">
            <IconTile solid icon={icon} size={52} />
          </View>
        )}
        <Text variant="title" aria-level={2}>
          {question}
        </Text>
        <Text>{explanation}</Text>
      </View>
      {children}
    </Screen>
  );
}
