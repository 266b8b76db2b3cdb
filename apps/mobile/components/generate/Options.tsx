import { countOf } from '@veteran-fitness/core/contract';
import { resolveItems, type Ranking } from '@veteran-fitness/core/ranking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import type { Generated } from '@/lib/coach/generate';
import { OptionCard } from './OptionCard';

const SOURCES: Record<Generated['source'], string> = {
  model: 'Written by an AI model, from library exercises only.',
  library: 'Built from your best-fitting exercises. No AI model is connected.',
};

export function Options({ generated, ranking }: { generated: Generated; ranking: Ranking }): ReactElement {
  const options = generated.options
    .map(({ title, items }) => ({ title, workout: resolveItems(ranking.catalogue, items) }))
    .filter(({ workout }) => workout.steps.length > 0);
  const heading = `${countOf(options.length, 'workout')} for you`;
  useAnnouncement(heading);
  return (
    <View className="gap-3 p-4 pt-2">
      <View role="status" className="gap-1">
        <Heading>{heading}</Heading>
        <Text variant="detail" tone="muted">
          {SOURCES[generated.source]}
        </Text>
        {generated.goal_note && <Text variant="detail">{generated.goal_note}</Text>}
      </View>
      {options.map((option, position) => (
        <OptionCard key={position} {...option} goalText={generated.goal_text} situation={ranking.situation} />
      ))}
    </View>
  );
}
