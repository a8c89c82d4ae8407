import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { INPUT_CLASSES } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, className, ...input }: SearchFieldProps): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View className={cn('justify-center', className)}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        className={cn(INPUT_CLASSES, 'min-h-11 px-11 leading-5')}
        {...input}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon icon="search" size={18} tone="muted" />
      </View>
      {input.value !== '' && (
        <IconButton
          icon="x"
          tone="muted"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
