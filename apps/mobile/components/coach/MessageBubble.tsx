import { findExercise, type Ranking } from '@veteran-fitness/core/ranking';
import type { CoachMessage } from '@veteran-fitness/core/schemas/coach';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExerciseRow } from '@/components/catalogue/ExerciseRow';
import { GetHelpButton } from '@/components/help/GetHelpButton';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/theme';

const SPEAKERS = {
  member: { name: 'You', box: 'max-w-[90%] self-end bg-tint' },
  model: { name: 'Coach (AI model)', box: 'self-start bg-fill' },
  library: { name: 'Coach (library search)', box: 'self-start bg-fill' },
  safety: { name: 'Safety message', box: 'border-2 border-danger' },
};

interface MessageBubbleProps {
  message: CoachMessage;
  ranking: Ranking | undefined;
}

export function MessageBubble({ message, ranking }: MessageBubbleProps): ReactElement {
  const { name, box } = SPEAKERS[message.source ?? 'member'];
  return (
    <View testID="coach-message">
      <View className={classes('max-w-full gap-0.5 rounded-lg p-3', box)}>
        <Text variant="label" tone={message.source === 'safety' ? 'danger' : 'muted'}>
          {name}
        </Text>
        <Text selectable>{message.body}</Text>
        {message.source === 'safety' && <GetHelpButton />}
      </View>
      {message.exercise_ids.map((id) => {
        const exercise = ranking && findExercise(ranking.catalogue, id);
        return exercise && <ExerciseRow key={id} exercise={exercise} situation={ranking.situation} />;
      })}
    </View>
  );
}
