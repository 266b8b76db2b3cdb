import type { StarterRoutine } from '../types';
import { equipmentRoutines } from './equipment';
import { seatedRoutines } from './seated';
import { standingRoutines } from './standing';

export const starterRoutines: StarterRoutine[] = [
  ...seatedRoutines,
  ...standingRoutines,
  ...equipmentRoutines,
];
