import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/hooks/use-large-text';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { CARD_CLASSES } from './card';
import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Picture } from './picture';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface ListCardProps extends TapProps {
  title: string;
  icon?: IconSource;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** One or more pills, which lead the meta line. */
  pills?: ReactNode;
  text?: string | null;
  /** The parts are joined with dots; empty ones are left out. */
  meta?: string | (string | null | undefined | false)[];
  thumbnailUrl?: string | null;
  trailing?: ReactNode;
}

export function ListCard({
  title,
  icon,
  tone,
  leading,
  pills,
  text,
  meta,
  thumbnailUrl,
  trailing,
  children,
  className,
  ...props
}: ListCardProps): ReactNode {
  const isLargeText = useLargeText();
  const metaLine = [meta].flat().filter(Boolean).join(' · ');
  return (
    <Tap className={cn(CARD_CLASSES, 'flex-row items-start gap-3 p-3.5', className)} {...props}>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View className="min-h-[46px] flex-1 justify-center gap-1">
        <Text variant="subheading" numberOfLines={isLargeText ? 5 : 3}>
          {title}
        </Text>
        {text ? (
          <Text numberOfLines={2} className="text-sm">
            {text}
          </Text>
        ) : null}
        {pills || metaLine ? (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {pills}
            {metaLine ? (
              <Text variant="meta" className="shrink">
                {metaLine}
              </Text>
            ) : null}
          </View>
        ) : null}
        {children}
      </View>
      {thumbnailUrl ? <Picture url={thumbnailUrl} className="h-16 w-16 rounded-xl" /> : null}
      {trailing}
    </Tap>
  );
}
