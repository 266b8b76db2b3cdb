import {
  CATEGORIES,
  CATEGORY_LABELS,
  DIFFICULTY_LABELS,
  durationLabel,
  VIDEO_KINDS,
} from '@veteran-fitness/core/contract';
import { equipmentSummary } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement } from 'react';
import { DataTable, useListContext } from 'react-admin';
import { choicesOf } from '../shared/choices';
import { ChoiceFilter, YesNoFilter } from '../shared/Filters';
import { LibraryList } from '../shared/LibraryList';
import { PageHeading } from '../shared/PageHeading';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseBadge } from './ExerciseBadge';

const Column = DataTable.Col<Exercise>;
const VIDEO_STATES = { filmed: 'Filmed', animated: 'Still animated', none: 'No video' };

const filters = (
  <>
    <ChoiceFilter source="category" label="Category" choices={choicesOf(CATEGORIES, CATEGORY_LABELS)} />
    <ChoiceFilter
      source="video_kind"
      label="Video"
      choices={choicesOf([...VIDEO_KINDS, 'none'], VIDEO_STATES)}
    />
    <YesNoFilter source="vetted" label="Vetted" />
    <YesNoFilter source="published" label="Published" />
  </>
);

function BulkActions(): ReactElement {
  const { selectedIds, onUnselectItems } = useListContext<Exercise>();
  return <ExerciseActions ids={selectedIds} onDone={onUnselectItems} />;
}

export function ExerciseList(): ReactElement {
  return (
    <>
      <PageHeading
        title="Exercises"
        about="Members see an exercise once it is both vetted and published."
        link={{ label: 'New exercise', to: '/exercises/create' }}
      />
      <LibraryList
        filters={filters}
        bulkActions={<BulkActions />}
        whenEmpty='There are no exercises yet. Choose "New exercise" to add one.'
      >
        <Column source="category" label="Category" render={({ category }) => CATEGORY_LABELS[category]} />
        <Column label="Difficulty" render={({ difficulty }) => DIFFICULTY_LABELS[difficulty]} />
        <Column
          source="duration_sec"
          label="Length"
          render={({ duration_sec }) => durationLabel(duration_sec)}
        />
        <Column label="Equipment" render={({ equipment }) => equipmentSummary(equipment)} />
        <Column label="Video" render={({ video_kind }) => VIDEO_STATES[video_kind ?? 'none']} />
        <Column label="Status" render={(exercise) => <ExerciseBadge exercise={exercise} />} />
      </LibraryList>
    </>
  );
}
