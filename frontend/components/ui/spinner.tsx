import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { inkColor, type Ink } from '@/lib/theme';

export function Spinner({ tone = 'primary' }: { tone?: Ink }): ReactNode {
  const t = useT();
  return <ActivityIndicator aria-label={t('common.loading')} color={inkColor(useTheme(), tone)} />;
}
