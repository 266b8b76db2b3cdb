import type { ColorRole } from '@veteran-fitness/core/palette';
import { cva, type VariantProps } from 'class-variance-authority';
import { memo, createContext, use, type ComponentProps, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { classes } from '@/lib/theme';

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  'on-accent': 'text-on-accent',
  'on-offline': 'text-on-offline',
} satisfies Partial<Record<ColorRole, string>>;

export type Tone = keyof typeof TONES;

const look = cva('shrink', {
  variants: {
    variant: {
      title: 'font-strong text-2xl',
      heading: 'font-strong text-xl',
      subheading: 'font-strong text-lg',
      strong: 'font-strong text-base',
      body: 'font-regular text-base',
      label: 'font-strong text-sm',
      detail: 'font-regular text-sm',
      caption: 'font-regular text-xs',
    },
    tone: TONES,
  },
  defaultVariants: { variant: 'body', tone: 'ink' },
});

export type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof look>;

/**
 * Marks a bar that never scrolls away. Its text grows less than the rest, as in the system's own bars:
 * at 200% they would otherwise leave no room for what is between them.
 */
export const FixedBar = createContext(false);

export const BAR_GROWTH = 1.3;
export const BAR_SIZES: Partial<Record<NonNullable<TextProps['variant']>, string>> = {
  heading: 'web:text-[length:min(1.375rem,29px)] web:leading-tight',
  strong: 'web:text-[length:min(1.125rem,23px)] web:leading-snug',
  label: 'web:text-[length:min(1rem,21px)] web:leading-snug',
  caption: 'web:text-[length:min(0.875rem,18px)] web:leading-snug',
};

export const Text = memo(function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  const inBar = use(FixedBar);
  return (
    <NativeText
      maxFontSizeMultiplier={inBar ? BAR_GROWTH : undefined}
      className={classes(look({ variant, tone }), inBar && variant && BAR_SIZES[variant], className)}
      {...props}
    />
  );
});

/** A section's heading. Level 1 is the screen's own title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
