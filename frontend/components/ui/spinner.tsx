import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { inkColor, type Ink } from '@/lib/theme';

interface SpinnerProps {
  tone?: Ink;
  /** Inside a control that says by itself that it is busy. */
  decorative?: boolean;
}

export function Spinner({ tone = 'primary', decorative }: SpinnerProps): ReactNode {
  const t = useT();
  return (
    <ActivityIndicator
      aria-hidden={decorative}
      aria-label={decorative ? undefined : t('common.loading')}
      color={inkColor(useTheme(), tone)}
    />
  );
}
