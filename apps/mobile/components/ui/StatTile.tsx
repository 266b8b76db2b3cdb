import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

/** One figure. Set tiles in a `flex-row flex-wrap gap-3`: they share a row until their text needs more room. */
export function StatTile({ icon, label, value }: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="min-w-[45%] max-w-full grow basis-[8rem] gap-0 p-3"
    >
      <View className="flex-row items-center gap-2">
        <Icon shape={icon} tone="accent" size={22} />
        <Text variant="heading">{value}</Text>
      </View>
      <Text variant="detail" tone="muted">
        {label}
      </Text>
    </Card>
  );
}
