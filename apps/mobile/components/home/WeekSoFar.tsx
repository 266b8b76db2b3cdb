import { countOf } from '@veteran-fitness/core/contract';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RequestError } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { useProgress } from '@/lib/progress/useProgress';

const NOT_YET_KNOWN = '…';

export const WeekSoFar = memo(function WeekSoFar(): ReactElement {
  const { data, error, refetch } = useProgress();
  if (error && !data) return <RequestError error={error} onRetry={refetch} />;
  return (
    <View className="flex-row flex-wrap gap-3">
      <StatTile
        icon={Flame}
        label="Current streak"
        value={data ? countOf(data.current_streak, 'day') : NOT_YET_KNOWN}
      />
      <StatTile icon={Timer} label="This week" value={data ? `${data.week_minutes} min` : NOT_YET_KNOWN} />
    </View>
  );
});
