import { localDateOf, mondayOf, shiftDate } from '@veteran-fitness/core/progress';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { monthOf } from '@/lib/progress/sessions';
import { classes } from '@/lib/theme';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
// Seven columns leave the numbers little room to grow. Each day's label and the list below say it all in full.
const MOST_GROWTH = 1.3;

function weeksOf(month: string): string[][] {
  const weeks: string[][] = [];
  for (let monday = mondayOf(`${month}-01`); monthOf(monday) <= month; monday = shiftDate(monday, 7)) {
    weeks.push(WEEKDAYS.map((_, offset) => shiftDate(monday, offset)));
  }
  return weeks;
}

interface DayProps {
  date: string;
  isToday: boolean;
  isChosen: boolean;
  isTrained: boolean;
  onPress: () => void;
}

function Day({ date, isToday, isChosen, isTrained, onPress }: DayProps): ReactElement {
  const tone = isChosen ? 'on-accent' : isTrained ? 'accent' : 'ink';
  const label = [
    format(parseISO(date), 'EEEE, MMMM d'),
    isToday && 'today',
    isTrained && 'workout completed',
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      {...(Platform.OS === 'web' ? { 'aria-pressed': isChosen } : { 'aria-selected': isChosen })}
      className="min-w-0 flex-1 items-center justify-center"
      onPress={onPress}
    >
      <View
        className={classes(
          'aspect-square w-11 max-w-full items-center justify-center rounded-full border-2',
          isToday ? 'border-accent' : 'border-transparent',
          isChosen ? 'bg-accent' : isTrained && 'bg-tint',
        )}
      >
        <Text
          tone={tone}
          maxFontSizeMultiplier={MOST_GROWTH}
          className={classes('text-[18px] leading-[22px]', (isTrained || isChosen) && 'font-strong')}
        >
          {Number(date.slice(8))}
        </Text>
        {isTrained && (
          <View className="absolute -right-1 -top-1 rounded-full border-2 border-card bg-success p-0.5">
            <Icon shape={Check} tone="on-accent" size={11} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  /** The month shown is this day's. */
  chosen: string;
  today: string;
  trained: ReadonlySet<string>;
  onChoose: (date: string) => void;
}

export function MonthCalendar({ chosen, today, trained, onChoose }: MonthCalendarProps): ReactElement {
  const month = monthOf(chosen);

  function turn(months: number): void {
    const first = localDateOf(addMonths(parseISO(month), months));
    onChoose(monthOf(first) === monthOf(today) ? today : first);
  }

  return (
    <Card className="gap-1 px-1 py-2">
      <View className="flex-row items-center gap-1 px-1">
        <IconButton label="Previous month" icon={ChevronLeft} className="bg-fill" onPress={() => turn(-1)} />
        <Heading aria-live="polite" variant="subheading" className="flex-1 text-center">
          {format(parseISO(month), 'MMMM yyyy')}
        </Heading>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          className="bg-fill"
          // After a flight west, a workout can be dated tomorrow.
          disabled={month >= monthOf(shiftDate(today, 1))}
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden className="flex-row pt-2">
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            tone="muted"
            maxFontSizeMultiplier={MOST_GROWTH}
            className="flex-1 text-center text-[14px] leading-[20px]"
          >
            {name}
          </Text>
        ))}
      </View>
      <View>
        {weeksOf(month).map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) =>
              monthOf(date) === month ? (
                <Day
                  key={date}
                  date={date}
                  isToday={date === today}
                  isChosen={date === chosen}
                  isTrained={trained.has(date)}
                  onPress={() => onChoose(date)}
                />
              ) : (
                <View key={date} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
