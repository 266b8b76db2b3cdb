import { cardReasons, type Fit, type Reason } from '@veteran-fitness/core/ranking';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';

function lookOf({ met, kind }: Reason): Pick<BadgeProps, 'variant' | 'icon'> {
  if (met) return { variant: 'tint', icon: Check };
  return { variant: kind === 'equipment' ? 'warning' : 'caution', icon: TriangleAlert };
}

/** What stands in the way, then what fits, in a few words each. */
export function FitBadges({ fit }: { fit: Fit }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {cardReasons(fit).map((reason) => (
        <Badge key={reason.kind} label={reason.label} {...lookOf(reason)} />
      ))}
    </View>
  );
}
