import { milestoneLabel } from '@veteran-fitness/core/progress';
import type { LoggedSession, SavedSession } from '@veteran-fitness/core/schemas/sessions';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressTiles } from '@/components/progress/ProgressTiles';
import { Icon } from '@/components/ui/Icon';
import { Notice, useAnnouncement } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { onSessionSaved } from '@/lib/offline/uploads';
import { useProgress } from '@/lib/progress/useProgress';
import { useIsOffline } from '@/stores/connection';
import { useQueueEntries } from '@/stores/queue';

type Earned = Pick<SavedSession, 'milestones' | 'milestone_posts'>;

/** What the server awarded for this session, once it has been uploaded. */
export function useEarnedMilestones(clientId: string): Earned | undefined {
  const [earned, setEarned] = useState<Earned>();
  useEffect(
    () =>
      onSessionSaved((saved) => {
        if (saved.session?.client_id === clientId && saved.milestones.length > 0) setEarned(saved);
      }),
    [clientId],
  );
  return earned;
}

function Milestones({ milestones, milestone_posts }: Earned): ReactElement {
  const title = milestones.length > 1 ? 'New milestones' : 'New milestone';
  const labels = milestones.map(milestoneLabel);
  useAnnouncement(`${title}: ${labels.join(', ')}`);
  return (
    <View role="status" className="flex-row items-center gap-4 rounded-lg border border-accent bg-tint p-4">
      <Icon shape={Trophy} tone="accent" size={44} />
      <View className="flex-1">
        <Text variant="label" tone="accent">
          {title}
        </Text>
        {labels.map((label) => (
          <Text key={label} variant="heading">
            {label}
          </Text>
        ))}
        {milestone_posts.length > 0 && (
          <Text variant="detail" tone="muted">
            Posted to the community feed
          </Text>
        )}
      </View>
    </View>
  );
}

export function SavedOutcome({ session, earned }: { session: LoggedSession; earned?: Earned }): ReactElement {
  const entry = useQueueEntries().find((each) => each.session.client_id === session.client_id);
  const offline = useIsOffline();
  const { data: totals } = useProgress();
  const waiting = offline ? "It will upload when you're back online." : 'Uploading…';
  return (
    <>
      {earned && <Milestones {...earned} />}
      {entry?.status === 'refused' ? (
        <Notice kind="error" message={`${entry.reason} The workout is kept under Progress.`} />
      ) : (
        <Notice
          kind="success"
          message={entry ? `Saved on this device. ${waiting}` : 'Saved to your progress.'}
        />
      )}
      {totals && session.completed && <ProgressTiles totals={totals} />}
    </>
  );
}
