import { TEXT_RULES, type ReportTarget } from '@veteran-fitness/core/contract';
import type { Authored } from '@veteran-fitness/core/schemas/community';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { sendReport } from '@/lib/community/reports';
import { useDraft } from '@/lib/community/use-draft';
import { DraftError, DraftField } from './DraftField';

interface ReportSheetProps {
  type: ReportTarget;
  item: Authored;
  onClose: () => void;
}

export function ReportSheet({ type, item, onClose }: ReportSheetProps): ReactElement {
  const [sent, setSent] = useState(false);
  const draft = useDraft({
    place: `report ${item.id}`,
    rule: TEXT_RULES.reportReason,
    send: ({ body }) => sendReport({ target_type: type, target_id: item.id, reason: body }),
    onSent: () => setSent(true),
  });
  const title = `Report this ${type}`;

  if (sent) {
    return (
      <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <Notice kind="success" message="Thank you. Your report has gone to the moderators." />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Send report" busy={draft.sending} onPress={draft.submit} />}
    >
      <DraftError draft={draft} />
      <DraftField draft={draft} label="Reason" placeholder="What is wrong with it?" className="h-28" />
      <Text variant="detail" tone="muted">
        Only moderators see your report, and perhaps not at once. If someone may be in danger, use “Get help
        now” at the top of Community.
      </Text>
    </Sheet>
  );
}
