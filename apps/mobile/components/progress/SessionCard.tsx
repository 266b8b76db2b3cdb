import { EFFORT_LABELS } from '@veteran-fitness/core/progress';
import { format } from 'date-fns/format';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Notice, RequestError } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDeleteSession, type ListedSession } from '@/lib/progress/sessions';

interface SessionCardProps {
  session: ListedSession;
  /** Why the server refused it, with what to do about that. */
  refusal?: ReactNode;
}

export function SessionCard({ session, refusal }: SessionCardProps): ReactElement {
  const { id, title, started_at, minutes, completed, effort } = session;
  const deletion = useDeleteSession();
  const facts = [
    format(started_at, refusal ? 'MMM d, yyyy, p' : 'p'),
    `${minutes} min`,
    effort && `Felt ${EFFORT_LABELS[effort]?.toLowerCase()}`,
  ];
  const waiting = !id && !refusal;

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this workout?',
      message: `"${title}" will be removed from your calendar and totals. Milestones that you've earned stay.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed) deletion.mutate(session.client_id);
  }

  return (
    <Card className="gap-2 py-3 pr-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          label={`Delete ${title}`}
          icon={Trash}
          tone="muted"
          disabled={deletion.isPending}
          onPress={askToDelete}
        />
      </View>
      {(!completed || waiting) && (
        <View className="flex-row flex-wrap gap-2">
          {!completed && <Badge label="Ended early" />}
          {waiting && <Badge label="Waiting to upload" variant="caution" icon={CloudUpload} />}
        </View>
      )}
      {refusal}
      {deletion.data === 'uploading' && waiting && (
        <Notice
          kind="error"
          message="This workout is part way through uploading. Delete it once that has finished."
        />
      )}
      <RequestError error={deletion.error} onRetry={() => deletion.mutate(session.client_id)} />
    </Card>
  );
}
