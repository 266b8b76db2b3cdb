import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { classes, useColors } from '@/lib/theme';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  filled: { box: 'bg-accent', tone: 'on-accent' },
  outline: { box: 'border border-edge', tone: 'ink' },
  ghost: { box: 'px-2', tone: 'accent' },
  danger: { box: 'bg-danger', tone: 'on-accent' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  size = 'regular',
  icon,
  busy = false,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const { box, tone } = LOOKS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={classes(
        'max-w-full flex-row items-center justify-center gap-2 rounded-md px-4 py-2',
        size === 'large' && 'min-h-14',
        box,
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon shape={icon} tone={tone} size={size === 'small' ? 20 : 22} />
      )}
      <Text variant={size === 'small' ? 'label' : 'strong'} tone={tone} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read aloud in place of visible words. */
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={classes('items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon shape={icon} tone={tone} />
    </Touchable>
  );
}
