import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice, RequestError } from '@/components/ui/Notice';
import { LoadingState } from '@/components/ui/States';
import { Heading, Text } from '@/components/ui/Text';
import type { MonthSessions } from '@/lib/progress/sessions';
import { useIsOffline } from '@/stores/connection';
import { SessionCard } from './SessionCard';

function NotLoaded({ error, refetch }: MonthSessions): ReactElement {
  if (useIsOffline())
    return <Notice message="This month's uploaded workouts will show when you're back online." />;
  return error ? <RequestError error={error} onRetry={refetch} /> : <LoadingState />;
}

interface DaySessionsProps {
  date: string;
  today: string;
  month: MonthSessions;
}

export function DaySessions({ date, today, month }: DaySessionsProps): ReactElement {
  const sessions = month.sessions.filter((session) => session.local_date === date);
  const empty = month.loaded && sessions.length === 0;
  return (
    <View className="gap-2">
      <Heading variant="subheading">
        {date === today ? 'Today' : format(parseISO(date), 'EEEE, MMMM d')}
      </Heading>
      {sessions.map((session) => (
        <SessionCard key={session.client_id} session={session} />
      ))}
      {!month.loaded && <NotLoaded {...month} />}
      {empty && (
        <Text tone="muted">{date === today ? 'No workouts yet today.' : 'No workouts on this day.'}</Text>
      )}
      {empty && date === today && (
        <Button label="Find a workout" variant="outline" onPress={() => router.navigate('/')} />
      )}
    </View>
  );
}
