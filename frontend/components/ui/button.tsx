import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { cn } from '@/lib/cn';
import type { Ink } from '@/lib/theme';
import { Icon, type IconSource } from './icon';
import { Spinner } from './spinner';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const INKS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'foreground',
  ghost: 'primary',
  danger: 'onPrimary',
  dangerSoft: 'danger',
} satisfies Record<string, Ink>;

const buttonVariants = cva('flex-row items-center justify-center gap-2 rounded-xl py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'border border-primary/20 bg-primary-tint',
      outline: 'border border-input/50 bg-card',
      ghost: '',
      danger: 'bg-danger',
      dangerSoft: 'border border-danger/20 bg-danger-tint',
    },
    size: { normal: 'min-h-12 px-5', small: 'px-3' },
    dimmed: { true: 'opacity-50' },
  },
});

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconSource;
  variant?: keyof typeof INKS;
  size?: 'normal' | 'small';
  loading?: boolean;
  /** Looks disabled but still answers, so that it can say why. */
  dimmed?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'normal',
  loading = false,
  dimmed,
  disabled,
  className,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const ink = INKS[variant];
  return (
    <Tap
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      className={cn(buttonVariants({ variant, size, dimmed: dimmed || disabled }), className)}
      {...props}
    >
      {loading ? (
        <Spinner decorative tone={ink} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={ink} />
      )}
      <Text
        tone={ink}
        className={cn('shrink text-center font-bold', size === 'small' && 'text-sm')}
      >
        {label}
      </Text>
    </Tap>
  );
}
