import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { inkColor, type Ink } from '@/lib/theme';

// In a browser's row, text would otherwise not shrink below its longest word, as it does on phones.
const textVariants = cva('web:min-w-0', {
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

/** For text in a bar that stays in view, which at full size would crowd out the content. */
export const BAR_TEXT_SCALE = 1.4;

/** Large type grows less, as on phones themselves, so that a long word still fits on a line. */
const HEADINGS = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.4 },
  heading: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.7 },
} as const;

export interface TextProps extends NativeTextProps, VariantProps<typeof textVariants> {
  tone?: Ink;
}

export function Text({ variant, tone, className, style, ...props }: TextProps): ReactNode {
  const theme = useTheme();
  const heading = (variant === 'title' || variant === 'heading') && HEADINGS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...heading}
      className={cn(textVariants({ variant }), className)}
      style={tone ? [{ color: inkColor(theme, tone) }, style] : style}
      {...props}
    />
  );
}
