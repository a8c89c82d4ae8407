import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Text } from './text';

export const INPUT_CLASSES =
  'min-h-12 rounded-xl border border-input bg-card px-3.5 py-2.5 font-normal text-base text-foreground';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  className?: string;
}

interface FieldFrameProps extends FieldLabels {
  /** At the end of the label's line, such as a counter. */
  aside?: ReactNode;
  /** The id of the hint or error, for the input's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label, hint and error around any input. */
export function FieldFrame({
  label,
  hint,
  error,
  optional,
  aside,
  noteId,
  className,
  children,
}: FieldFrameProps): ReactNode {
  const t = useT();
  return (
    <View className={cn('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
          {optional && <Text variant="caption">{` (${t('common.optional')})`}</Text>}
        </Text>
        {aside}
      </View>
      {children}
      {error || hint ? (
        <View id={noteId}>
          {error ? <ErrorLine text={error} /> : <Text variant="caption">{hint}</Text>}
        </View>
      ) : null}
    </View>
  );
}

export function ErrorLine({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon="alert-circle" size={16} tone="danger" />
      </View>
      <Text tone="danger" className="flex-1 font-semibold text-sm">
        {text}
      </Text>
    </View>
  );
}
