import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { ReactElement } from 'react';
import { Badge } from '../shared/Badge';

export function ExerciseBadge({ exercise: { vetted, published } }: { exercise: Exercise }): ReactElement {
  if (vetted && published) return <Badge tone="success" label="Live" />;
  if (vetted) return <Badge tone="warning" label="Vetted, not published" />;
  return published ? <Badge tone="warning" label="Waiting to be vetted" /> : <Badge label="Draft" />;
}
