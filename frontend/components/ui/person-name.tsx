import type { Badge, Person } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text, type TextProps } from './text';

export const BADGE_TONES: Record<Badge, Tone> = {
  star: 'violet',
  heart: 'pink',
  shield: 'primary',
  sun: 'warning',
  anchor: 'sky',
  feather: 'teal',
};

const AVATAR_TONES = Object.values(BADGE_TONES);

/** Null stands for an erased account. */
type Named = Pick<Person, 'displayName' | 'badge'> | null;

export function PersonName({
  person,
  className,
  ...text
}: TextProps & { person: Named }): ReactNode {
  const t = useT();
  return (
    <View className={cn('shrink flex-row items-center gap-1.5', className)}>
      <Text variant="label" className="shrink" {...text}>
        {person?.displayName ?? t('common.formerResident')}
      </Text>
      {person?.badge && (
        <View accessible role="img" aria-label={t('common.subscriber')}>
          <IconTile solid icon={person.badge} tone={BADGE_TONES[person.badge]} size={22} />
        </View>
      )}
    </View>
  );
}

export function Avatar({ person, size = 46 }: { person: Named; size?: number }): ReactNode {
  const { tones } = useTheme();
  const initial = person?.displayName.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const tone = AVATAR_TONES[(initial?.codePointAt(0) ?? NaN) % AVATAR_TONES.length] ?? 'neutral';
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tones[tone].tint }}
    >
      {initial ? (
        <Text
          tone={tone}
          allowFontScaling={false}
          className="font-extrabold"
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon="user" size={size * 0.48} tone={tone} />
      )}
    </View>
  );
}
