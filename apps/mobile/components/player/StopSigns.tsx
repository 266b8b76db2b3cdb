import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

// After the warning signs listed by the VA's MOVE! programme.
const SIGNS = [
  'Pain or pressure in your chest, neck, jaw, arm or back',
  'Severe shortness of breath',
  'A cold sweat',
  'Dizziness or sudden weakness',
  'Trouble speaking or seeing',
  'Pain in a joint',
];

export function StopSigns(): ReactElement {
  return (
    <View className="gap-3">
      <Text>Stop and rest if you notice any of these:</Text>
      {SIGNS.map((sign) => (
        <View key={sign} className="flex-row gap-3">
          <Icon shape={OctagonAlert} tone="danger" />
          <Text className="flex-1">{sign}</Text>
        </View>
      ))}
      <Text variant="strong">
        Call emergency services at once for chest pain, sudden weakness, or trouble speaking or seeing. Call
        for the others if they are severe or last more than a few minutes.
      </Text>
    </View>
  );
}
