import {
  Alert,
  Box,
  Button,
  Checkbox,
  FormControlLabel,
  LinearProgress,
  Stack,
  Typography,
} from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { VIDEO_KIND_LABELS } from '@veteran-fitness/core/contract';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { Clip, ExerciseClips } from '@veteran-fitness/core/schemas/staff';
import { useState, type ReactElement } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/use-action';
import { LoadFailure } from '../shared/LoadFailure';
import { Panel } from '../shared/Panel';
import { VideoUpload } from './VideoUpload';

function ClipPlayer({
  clip,
  label,
  onPlaying,
}: {
  clip: Clip;
  label: string;
  onPlaying?: () => void;
}): ReactElement {
  return (
    <>
      <Typography variant="h3">{label}</Typography>
      <Box
        component="video"
        aria-label={label}
        src={clip.video_url}
        poster={clip.thumbnail_url ?? undefined}
        controls
        loop
        muted
        playsInline
        onPlaying={onPlaying}
        sx={{ width: '100%', maxHeight: 320, borderRadius: 1, bgcolor: 'action.hover' }}
      />
    </>
  );
}

function PendingClip({ clip, path }: { clip: Clip; path: string }): ReactElement {
  const [hasPlayed, setHasPlayed] = useState(false);
  const [isAnimated, setIsAnimated] = useState(false);
  const confirm = useAction(async () => {
    await api.post(`${path}/confirm`, {
      video_key: clip.video_key,
      video_kind: isAnimated ? 'animated' : 'filmed',
    });
    return 'The exercise now has this video.';
  });
  const discard = useAction(async () => void (await api.delete(`${path}/pending`)));

  return (
    <>
      <ClipPlayer clip={clip} label="New upload" onPlaying={() => setHasPlayed(true)} />
      <Typography role="status">
        Play it to check it. Members won&apos;t see it until you choose to use it.
      </Typography>
      <FormControlLabel
        label="It is an animation"
        control={<Checkbox checked={isAnimated} onChange={(_event, checked) => setIsAnimated(checked)} />}
      />
      <Stack direction="row" sx={{ gap: 1 }}>
        <Button
          variant="contained"
          disabled={!hasPlayed || confirm.isPending}
          onClick={() => confirm.mutate()}
        >
          Use this video
        </Button>
        <Button variant="outlined" disabled={discard.isPending} onClick={() => discard.mutate()}>
          Discard
        </Button>
      </Stack>
    </>
  );
}

export function VideoPanel({ exercise }: { exercise: Exercise }): ReactElement {
  const path = `/staff/exercises/${exercise.id}/video`;
  const { data: clips, error } = useQuery({
    queryKey: [path],
    queryFn: async () => (await api.get<ExerciseClips>(path)).data,
    // The addresses are signed for 15 minutes, and each new one restarts the player.
    refetchInterval: 10 * 60_000,
    staleTime: 4 * 60_000,
    gcTime: 0,
  });

  return (
    <Panel title="Video">
      {!clips && !error && <LinearProgress aria-label="Loading" />}
      {error && <LoadFailure error={error} />}
      {clips?.pending && <PendingClip key={clips.pending.video_key} clip={clips.pending} path={path} />}
      {clips?.live && (
        <ClipPlayer clip={clips.live} label={VIDEO_KIND_LABELS[exercise.video_kind ?? 'filmed']} />
      )}
      {clips?.upload_problem && (
        <Alert severity="warning" variant="outlined">
          {clips.upload_problem}
        </Alert>
      )}
      {clips && !clips.upload_problem && (
        <VideoUpload
          path={path}
          label={clips.live || clips.pending ? 'Upload another video' : 'Upload a video'}
        />
      )}
    </Panel>
  );
}
