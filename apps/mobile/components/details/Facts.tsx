import { DIFFICULTY_LABELS, durationLabel, type Difficulty, type Gear } from '@veteran-fitness/core/contract';
import { equipmentSummary } from '@veteran-fitness/core/ranking';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';

interface FactsProps {
  title: string;
  seconds: number;
  difficulty: Difficulty;
  equipment: Gear[];
}

/** The name of an exercise or routine, over its time, difficulty and equipment. */
export function Facts({ title, seconds, difficulty, equipment }: FactsProps): ReactElement {
  const facts = [
    { icon: Timer, words: durationLabel(seconds) },
    { icon: Gauge, words: DIFFICULTY_LABELS[difficulty] },
    { icon: Dumbbell, words: equipmentSummary(equipment) },
  ];
  return (
    <View className="gap-2">
      <Heading variant="title">{title}</Heading>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {facts.map(({ icon, words }) => (
          <View key={words} className="max-w-full flex-row items-center gap-1.5">
            <Icon shape={icon} tone="muted" size={20} />
            <Text>{words}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
