import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import type { Ink } from '@/lib/theme';
import { Icon, type IconSource } from './icon';
import { Spinner } from './spinner';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const INKS = {
  ghost: 'foreground',
  outline: 'foreground',
  primary: 'onPrimary',
  overlay: 'onSolid',
} satisfies Record<string, Ink>;

const iconButtonVariants = cva('h-11 w-11 items-center justify-center rounded-full', {
  variants: {
    variant: {
      ghost: '',
      outline: 'border border-border bg-card',
      primary: 'bg-primary',
      overlay: 'bg-scrim/60',
    },
    disabled: { true: 'opacity-50' },
  },
});

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconSource;
  label: string;
  variant?: keyof typeof INKS;
  tone?: Ink;
  loading?: boolean;
  /** Shown on the corner and added to the label. */
  unread?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  tone = INKS[variant],
  loading,
  unread = 0,
  className,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  const t = useT();
  return (
    <Tap
      aria-label={unread > 0 ? t('common.withUnread', { label, count: unread }) : label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      className={cn(iconButtonVariants({ variant, disabled: props.disabled }), className)}
      {...props}
    >
      {loading ? <Spinner decorative tone={tone} /> : <Icon icon={icon} size={22} tone={tone} />}
      {unread > 0 && (
        <View className="absolute right-0 top-0 min-w-[22px] items-center rounded-full border-2 border-card bg-danger px-1">
          <Text variant="meta" tone="onPrimary" maxFontSizeMultiplier={1.2} className="text-[11px]">
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </Tap>
  );
}
