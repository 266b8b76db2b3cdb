import { countOf } from '@veteran-fitness/core/contract';
import type { Totals } from '@veteran-fitness/core/schemas/sessions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '@/components/ui/StatTile';

export function ProgressTiles({ totals }: { totals: Totals }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <StatTile icon={Flame} label="Current streak" value={countOf(totals.current_streak, 'day')} />
      <StatTile icon={Trophy} label="Longest streak" value={countOf(totals.longest_streak, 'day')} />
      <StatTile icon={Clock} label="Total minutes" value={totals.total_minutes.toLocaleString()} />
      <StatTile icon={CircleCheck} label="Workouts" value={totals.workout_count.toLocaleString()} />
    </View>
  );
}
