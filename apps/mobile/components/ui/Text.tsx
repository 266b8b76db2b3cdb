import type { ColorRole } from '@veteran-fitness/core/palette';
import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement } from 'react';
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

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  return <NativeText className={classes(look({ variant, tone }), className)} {...props} />;
}

/** A section's heading. Level 1 is the screen's own title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
