import {
  Alert,
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
} from '@mui/material';
import {
  DIFFICULTY_LABELS,
  durationLabel,
  LOCATION_LABELS,
  type Situation,
} from '@veteran-fitness/core/contract';
import {
  cardReasons,
  homeRoutines,
  routineFit,
  TOP_SCORE,
  type HomeGroup,
  type Ranking,
  type ResolvedRoutine,
} from '@veteran-fitness/core/ranking';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-admin';
import { Badge } from '../shared/Badge';

const MOST_SHOWN = 50;

function Row({ routine, situation }: { routine: ResolvedRoutine; situation: Situation }): ReactElement {
  const fit = routineFit(routine, situation);
  return (
    <Stack component="li" direction="row" sx={{ py: 1.5, gap: 2, borderTop: 1, borderColor: 'divider' }}>
      <Box sx={{ flex: 1 }}>
        <Link to={`/routines/${routine.id}`} sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}>
          {routine.title}
        </Link>
        <Typography variant="body2" color="textSecondary">
          {durationLabel(routine.total_sec)} · {DIFFICULTY_LABELS[routine.difficulty]}
        </Typography>
        <Stack direction="row" sx={{ mt: 0.5, gap: 0.5, flexWrap: 'wrap' }}>
          {cardReasons(fit).map(({ kind, label, met }) => (
            <Badge key={kind} label={label} tone={met ? 'default' : 'warning'} />
          ))}
        </Stack>
      </Box>
      <Typography sx={{ fontWeight: 700 }}>
        {fit.score} of {TOP_SCORE.routine}
      </Typography>
    </Stack>
  );
}

function Group({
  group: { heading, routines },
  situation,
}: {
  group: HomeGroup;
  situation: Situation;
}): ReactNode {
  if (routines.length === 0) return null;
  return (
    <>
      <Typography variant="h3" sx={{ mt: 2, mb: 1 }}>
        {heading}
      </Typography>
      <Box component="ol" sx={{ m: 0, p: 0, listStyle: 'none' }}>
        {routines.slice(0, MOST_SHOWN).map((routine) => (
          <Row key={routine.id} routine={routine} situation={situation} />
        ))}
      </Box>
      {routines.length > MOST_SHOWN && (
        <Typography color="textSecondary">And {routines.length - MOST_SHOWN} more.</Typography>
      )}
    </>
  );
}

/** The Home list of a member in that situation, from the code that their phone runs. */
export function HomePreview({ ranking, onClose }: { ranking: Ranking; onClose: () => void }): ReactElement {
  const { at_your_place, elsewhere, notice } = homeRoutines(ranking);
  const { situation } = ranking;
  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle variant="h2">
        Home for {situation.session_minutes} minutes, {LOCATION_LABELS[situation.location].toLowerCase()}
      </DialogTitle>
      <DialogContent>
        {notice && (
          <Alert severity="warning" variant="outlined">
            Members read: {notice.text}
          </Alert>
        )}
        <Group group={at_your_place} situation={situation} />
        <Group group={elsewhere} situation={situation} />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
      </DialogActions>
    </Dialog>
  );
}
