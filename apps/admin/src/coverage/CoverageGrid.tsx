import Covered from '@mui/icons-material/CheckCircleOutlined';
import Hole from '@mui/icons-material/WarningAmberOutlined';
import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import { alpha } from '@mui/material/styles';
import { LOCATION_LABELS, LOCATIONS, SESSION_LENGTHS } from '@veteran-fitness/core/contract';
import { TOP_SCORE } from '@veteran-fitness/core/ranking';
import type { ReactElement } from 'react';
import type { Cell } from './coverage';

function CellButton({ cell, onOpen }: { cell: Cell; onOpen: () => void }): ReactElement {
  const { score, isCovered, note, ranking } = cell;
  const { session_minutes, location } = ranking.situation;
  const scoreText = score === null ? 'No routine' : `${score} of ${TOP_SCORE.routine}`;
  // Below 4, the best routine is at the wrong place or of the wrong length.
  const tone = isCovered ? 'success' : score === TOP_SCORE.routine - 1 ? 'warning' : 'error';

  return (
    <ButtonBase
      onClick={onOpen}
      aria-label={`${session_minutes} minutes, ${LOCATION_LABELS[location]}: ${scoreText} ${note}`}
      sx={({ palette }) => ({
        display: 'block',
        width: '100%',
        height: '100%',
        p: 1.5,
        textAlign: 'left',
        border: 1,
        borderRadius: 1,
        borderColor: isCovered ? 'divider' : `${tone}.main`,
        bgcolor: isCovered ? 'background.paper' : alpha(palette[tone].main, 0.1),
        '&:hover': { bgcolor: 'action.hover' },
      })}
    >
      <Stack component="span" direction="row" sx={{ gap: 1, alignItems: 'center', color: `${tone}.main` }}>
        {isCovered ? <Covered fontSize="small" /> : <Hole fontSize="small" />}
        <Typography component="span" variant="h2">
          {scoreText}
        </Typography>
      </Stack>{' '}
      <Typography component="span" variant="body2" color="textSecondary">
        {note}
      </Typography>
    </ButtonBase>
  );
}

export function CoverageGrid({
  rows,
  onOpen,
}: {
  rows: Cell[][];
  onOpen: (cell: Cell) => void;
}): ReactElement {
  return (
    <Box sx={{ overflowX: 'auto' }}>
      {/* A height on the table lets each button fill its row. */}
      <Box
        component="table"
        aria-label="Best score by session length and place"
        sx={{
          width: '100%',
          height: '1px',
          minWidth: 720,
          tableLayout: 'fixed',
          borderSpacing: 6,
          '& th': { textAlign: 'left' },
        }}
      >
        <thead>
          <tr>
            <Box component="th" scope="col" sx={{ width: 88 }}>
              Length
            </Box>
            {LOCATIONS.map((place) => (
              <th key={place} scope="col">
                {LOCATION_LABELS[place]}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {SESSION_LENGTHS.map((minutes, row) => (
            <tr key={minutes}>
              <th scope="row">{minutes} min</th>
              {rows[row]!.map((cell) => (
                <td key={cell.ranking.situation.location}>
                  <CellButton cell={cell} onOpen={() => onOpen(cell)} />
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </Box>
    </Box>
  );
}
