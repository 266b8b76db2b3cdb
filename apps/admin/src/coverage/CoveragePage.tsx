import {
  Checkbox,
  FormControlLabel,
  FormGroup,
  LinearProgress,
  MenuItem,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import {
  EQUIPMENT_LABELS,
  GEAR,
  GOAL_LABELS,
  GOALS,
  type Gear,
  type Goal,
} from '@veteran-fitness/core/contract';
import { useState, type ReactElement } from 'react';
import { useStore } from 'react-admin';
import { useLibrary } from '../api/library';
import { LoadFailure } from '../shared/LoadFailure';
import { PageHeading } from '../shared/PageHeading';
import { coverageOf, type Cell } from './coverage';
import { CoverageGrid } from './CoverageGrid';
import { HomePreview } from './HomePreview';

const NO_GEAR: Gear[] = [];

export function CoveragePage(): ReactElement {
  const { data: library, error, isPending } = useLibrary();
  const [goal, setGoal] = useStore<Goal>('coverage.goal', 'general_fitness');
  const [gear, setGear] = useStore('coverage.gear', NO_GEAR);
  const [opened, setOpened] = useState<Cell>();

  const rows =
    library &&
    coverageOf(library.live, { goals: [goal], equipment: gear.length > 0 ? gear : ['bodyweight'] });
  const cells = rows?.flat() ?? [];

  return (
    <>
      <PageHeading
        title="Coverage"
        about="The best score that a member would get from the live routines: 2 for their place, 2 for their length and 1 for their goal. Choose a cell to see their Home list."
      />
      <Stack direction="row" sx={{ mb: 1.5, columnGap: 3, alignItems: 'center', flexWrap: 'wrap' }}>
        <TextField
          select
          label="Goal"
          value={goal}
          onChange={({ target }) => setGoal(target.value as Goal)}
          sx={{ width: 200 }}
        >
          {GOALS.map((value) => (
            <MenuItem key={value} value={value}>
              {GOAL_LABELS[value]}
            </MenuItem>
          ))}
        </TextField>
        <FormGroup row role="group" aria-label="Equipment">
          <FormControlLabel
            label={EQUIPMENT_LABELS.bodyweight}
            control={<Checkbox checked={gear.length === 0} onChange={() => setGear(NO_GEAR)} />}
          />
          {GEAR.map((item) => (
            <FormControlLabel
              key={item}
              label={EQUIPMENT_LABELS[item]}
              control={
                <Checkbox
                  checked={gear.includes(item)}
                  onChange={(_event, checked) =>
                    setGear(checked ? [...gear, item] : gear.filter((other) => other !== item))
                  }
                />
              }
            />
          ))}
        </FormGroup>
      </Stack>
      {isPending && <LinearProgress aria-label="Loading" />}
      {error && <LoadFailure error={error} />}
      {rows && (
        <>
          <Typography role="status" sx={{ mb: 1 }}>
            Situations with a routine that fits fully:{' '}
            <b>
              {cells.filter((cell) => cell.isCovered).length} of {cells.length}
            </b>
          </Typography>
          <CoverageGrid rows={rows} onOpen={setOpened} />
        </>
      )}
      {opened && <HomePreview ranking={opened.ranking} onClose={() => setOpened(undefined)} />}
    </>
  );
}
