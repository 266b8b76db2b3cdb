import { Box, Button, Stack, Typography } from '@mui/material';
import { countOf } from '@veteran-fitness/core/contract';
import type { ReportDecision, ReportGroup } from '@veteran-fitness/core/schemas/staff';
import type { MouseEvent, ReactElement } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/use-action';
import { Badge } from '../shared/Badge';
import { Panel } from '../shared/Panel';
import { AS_WRITTEN, timeLabel, TARGET_NAMES } from './words';

type Decision = ReportDecision['decision'];

const OUTCOMES: Record<Decision, string> = {
  hide: 'Other members no longer see it.',
  dismiss: 'Dismissed.',
  suspend: 'Hidden, and its author is suspended.',
};

function Quote({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <div>
      <Typography variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Typography
        component="blockquote"
        sx={{ ...AS_WRITTEN, mt: 0.5, p: 1.5, borderRadius: 1, bgcolor: 'action.hover' }}
      >
        {text}
      </Typography>
    </div>
  );
}

export function ReportCard({
  group: { id, target_type, author, target, reports },
}: {
  group: ReportGroup;
}): ReactElement {
  const decide = useAction(async (decision: Decision) => {
    await api.post(`/staff/reports/${id}/decision`, { decision, read_until: reports.at(-1)?.created_at });
    return OUTCOMES[decision];
  });
  const choose = (decision: Decision): object => ({
    disabled: decide.isPending,
    // The next report slides under the pointer, and a double click would decide it unread.
    onClick: ({ detail: clicks }: MouseEvent) => clicks < 2 && decide.mutate(decision),
  });
  const reportedTexts = [...new Set(reports.map((report) => report.target_body))];

  return (
    <Panel title={`${TARGET_NAMES[target_type]} by ${author.display_name}`}>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        <Badge label={countOf(reports.length, 'report')} />
        {!target && <Badge tone="warning" label="Deleted by its author" />}
        {target?.hidden && <Badge tone="warning" label="Hidden" />}
        {author.suspended && <Badge tone="error" label="Author suspended" />}
      </Stack>
      {reportedTexts.map((text) => (
        <Quote key={text} label="As reported" text={text} />
      ))}
      {target && target.body !== reportedTexts.at(-1) && (
        <Quote label="Edited since, and now reads" text={target.body} />
      )}
      <Box component="ul" sx={{ m: 0, pl: 2.5 }}>
        {reports.map((report) => (
          <Typography key={report.id} component="li" sx={AS_WRITTEN}>
            {report.reason}{' '}
            <Typography component="span" variant="body2" color="textSecondary">
              (<bdi>{report.reporter_name}</bdi>, {timeLabel(report.created_at)})
            </Typography>
          </Typography>
        ))}
      </Box>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        {target && (
          <Button variant="contained" {...choose('hide')}>
            Hide
          </Button>
        )}
        <Button variant="outlined" {...choose('dismiss')}>
          Dismiss
        </Button>
        {author.role === 'member' && (
          <Button variant="outlined" color="error" sx={{ ml: 'auto' }} {...choose('suspend')}>
            {target ? 'Hide and suspend author' : 'Suspend author'}
          </Button>
        )}
      </Stack>
    </Panel>
  );
}
