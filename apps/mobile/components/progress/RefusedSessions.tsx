import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Heading } from '@/components/ui/Text';
import { useQueue, useQueueEntries } from '@/stores/queue';
import { SessionCard } from './SessionCard';

export function RefusedSessions(): ReactElement | null {
  const queue = useQueue();
  const refused = useQueueEntries().filter((entry) => entry.status === 'refused');
  if (refused.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading variant="subheading">Not uploaded</Heading>
      {refused.map(({ session, reason = '' }) => (
        <SessionCard
          key={session.client_id}
          session={session}
          refusal={
            <Notice kind="warning" message={reason}>
              <Button
                label="Try again"
                variant="outline"
                onPress={() => void queue.retryRefused(session.client_id)}
              />
            </Notice>
          }
        />
      ))}
    </View>
  );
}
