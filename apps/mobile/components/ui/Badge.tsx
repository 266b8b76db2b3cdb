import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/theme';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';

const LOOKS = {
  outline: { box: 'border-line', tone: 'muted' },
  tint: { box: 'border-transparent bg-tint', tone: 'accent' },
  caution: { box: 'border-warning', tone: 'warning' },
  warning: { box: 'border-transparent bg-warning', tone: 'on-accent' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface BadgeProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
}

export const Badge = memo(function Badge({ label, variant = 'outline', icon }: BadgeProps): ReactElement {
  const { box, tone } = LOOKS[variant];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 self-start rounded-[14px] border px-2.5 py-0.5',
        box,
      )}
    >
      {icon && <Icon shape={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} className="font-strong">
        {label}
      </Text>
    </View>
  );
});
