import { Typography } from '@mui/material';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement } from 'react';
import { CreateBase, useEditContext } from 'react-admin';
import { LibraryEdit } from '../shared/LibraryEdit';
import { LibraryForm } from '../shared/LibraryForm';
import { PageHeading } from '../shared/PageHeading';
import { Panel } from '../shared/Panel';
import { StatusPanel } from '../shared/StatusPanel';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseBadge } from './ExerciseBadge';
import { BLANK_EXERCISE, ExerciseFields, tidyExercise } from './ExerciseFields';
import { VideoPanel } from './VideoPanel';

function explain({ vetted, published, video_key }: Exercise): string {
  if (vetted && published) return 'Members can see this exercise.';
  return `Members will see it once it ${video_key ? '' : 'has a video, and '}is both vetted and published.`;
}

function SidePanels(): ReactElement {
  const exercise = useEditContext<Exercise>().record!;
  return (
    <>
      <StatusPanel badge={<ExerciseBadge exercise={exercise} />} explanation={explain(exercise)}>
        <ExerciseActions ids={[exercise.id]} exercise={exercise} />
      </StatusPanel>
      <VideoPanel key={exercise.id} exercise={exercise} />
    </>
  );
}

export function ExerciseEdit(): ReactElement {
  return (
    <LibraryEdit transform={tidyExercise}>
      <LibraryForm blank={BLANK_EXERCISE} side={<SidePanels />}>
        <ExerciseFields />
      </LibraryForm>
    </LibraryEdit>
  );
}

export function ExerciseCreate(): ReactElement {
  const nextSteps = (
    <Panel title="What comes next">
      <Typography>It is saved as a draft. Then you can upload its video, vet it and publish it.</Typography>
    </Panel>
  );
  return (
    <CreateBase redirect="edit" transform={tidyExercise}>
      <PageHeading title="New exercise" />
      <LibraryForm blank={BLANK_EXERCISE} side={nextSteps}>
        <ExerciseFields />
      </LibraryForm>
    </CreateBase>
  );
}
