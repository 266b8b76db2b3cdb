import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/lib/theme';
import type { Tone } from './Text';

interface IconProps {
  shape: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export const Icon = memo(function Icon({ shape: Shape, tone = 'ink', size = 24 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Shape color={useColors()[tone]} size={size} />
    </View>
  );
});
