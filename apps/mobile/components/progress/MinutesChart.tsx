import { countOf } from '@veteran-fitness/core/contract';
import { weeklyMinutes } from '@veteran-fitness/core/progress';
import type { History } from '@veteran-fitness/core/schemas/sessions';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { useColors } from '@/lib/theme';
import { FONTS } from '@/lib/theme/fonts';

const HEIGHT = 200;
/** What a bar needs for its label to stay readable. */
const WEEK_WIDTH = 62;
const MOST_WEEKS = 8;

export function MinutesChart({ history, today }: { history: History; today: string }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const weekCount = Math.min(MOST_WEEKS, Math.floor(width / WEEK_WIDTH));
  const weeks = weeklyMinutes(history, today, weekCount).map(({ monday, minutes }) => ({
    week: format(parseISO(monday), 'MMM d'),
    minutes,
  }));
  const inWords = weeks.map(({ week, minutes }) => `Week of ${week}: ${countOf(minutes, 'minute')}`);
  return (
    <Card className="gap-0 px-0 pb-1">
      <View className="px-4">
        <Heading variant="subheading">Minutes each week</Heading>
        <Text variant="detail" tone="muted">
          Weeks start on Monday
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart. ${inWords.join('. ')}`}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {weekCount > 0 && (
          <View aria-hidden>
            <BarChart
              data={weeks}
              xKey="week"
              yKey="minutes"
              width={width}
              height={HEIGHT}
              yDomain={[0, 1.15 * Math.max(10, ...weeks.map((week) => week.minutes))]}
              barRadius={6}
              labelStrategy="show"
              showValuesOnTopOfBars
              showYAxisLabels={false}
              showHorizontalGridLines={false}
              theme={{
                background: colors.card,
                plotBackground: colors.card,
                axis: colors.line,
                text: colors.ink,
                mutedText: colors.muted,
                series: [colors.accent],
                typography: { fontFamily: FONTS.regular, axisLabelSize: 14 },
              }}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
