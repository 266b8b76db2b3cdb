import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/theme';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

function Row({
  label,
  detail,
  icon,
  tone,
  className,
  end,
  ...props
}: RowProps & { end: ReactElement }): ReactElement {
  return (
    <Touchable className={classes('min-h-14 flex-row items-center gap-3 py-2', className)} {...props}>
      {icon && <Icon shape={icon} tone={tone ?? 'muted'} />}
      <View className="flex-1">
        <Text tone={tone}>{label}</Text>
        {detail && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {end}
    </Touchable>
  );
}

/** A settings-style row that opens something. */
export function LinkRow(props: RowProps): ReactElement {
  return <Row end={<Icon shape={ChevronRight} tone="muted" />} {...props} />;
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: the platform's own is too small a target for an unsteady hand. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const track = (
    <View className={classes('w-14 rounded-full p-1', value ? 'items-end bg-accent' : 'items-start bg-edge')}>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-page">
        {value && <Icon shape={Check} tone="accent" size={16} />}
      </View>
    </View>
  );
  return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} end={track} {...props} />;
}
