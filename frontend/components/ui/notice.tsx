import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { Icon, type IconSource } from './icon';
import { Tap } from './tap';
import { BAR_TEXT_SCALE, Text } from './text';

export const STATUS_ICONS = {
  primary: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  title?: string;
  text?: string;
  tone?: keyof typeof STATUS_ICONS;
  icon?: IconSource;
  action?: { label: string; onPress(): unknown };
  /** Beneath the text, such as a button. */
  children?: ReactNode;
  /** For a notice that does not scroll away. */
  pinned?: boolean;
  className?: string;
}

export function Notice({
  title,
  text,
  tone = 'primary',
  icon = STATUS_ICONS[tone],
  action,
  children,
  pinned,
  className,
}: NoticeProps): ReactNode {
  const { tint, text: edge } = useTheme().tones[tone];
  const scaling = pinned && { maxFontSizeMultiplier: BAR_TEXT_SCALE };
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, text].filter(Boolean).join('. ') : null);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      className={cn('gap-3 rounded-xl px-3.5 py-2.5', className)}
      style={{ backgroundColor: tint }}
    >
      <View
        className="pointer-events-none absolute inset-0 rounded-xl border opacity-20"
        style={{ borderColor: edge }}
      />
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View className="shrink grow basis-44 flex-row items-center gap-3">
          <Icon icon={icon} tone={tone} />
          <View className="flex-1">
            {title ? (
              <Text tone={tone} className="font-bold" {...scaling}>
                {title}
              </Text>
            ) : null}
            {text ? (
              <Text tone="foreground" className="text-sm" {...scaling}>
                {text}
              </Text>
            ) : null}
          </View>
        </View>
        {action && (
          <Tap onPress={action.onPress} className="-my-2 max-w-full justify-center rounded-lg">
            <Text tone={tone} className="text-right font-bold text-sm underline" {...scaling}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}
