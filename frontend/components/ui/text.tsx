import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { inkColor, type Ink } from '@/lib/theme';

const textVariants = cva('', {
  variants: {
    variant: {
      title: 'font-extrabold text-3xl text-foreground',
      heading: 'font-bold text-xl text-foreground',
      subheading: 'font-bold text-lg text-foreground',
      label: 'font-semibold text-base text-foreground',
      body: 'font-normal text-base text-body',
      caption: 'font-normal text-sm text-muted',
      meta: 'font-semibold text-xs text-muted',
    },
  },
  defaultVariants: { variant: 'body' },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof textVariants> {
  tone?: Ink;
}

export function Text({ variant, tone, className, style, ...props }: TextProps): ReactNode {
  const theme = useTheme();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant }), className)}
      style={tone ? [{ color: inkColor(theme, tone) }, style] : style}
      {...props}
    />
  );
}
