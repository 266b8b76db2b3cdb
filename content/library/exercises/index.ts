import type { StarterExercise } from '../types';
import { bands } from './bands';
import { chair } from './chair';
import { dumbbells } from './dumbbells';
import { machines, pullUpBar } from './gym';
import { seatedBalance } from './seated-balance';
import { seatedMobility } from './seated-mobility';
import { seatedStrength } from './seated-strength';
import { standingBalance } from './standing-balance';
import { standingMobility } from './standing-mobility';
import { standingStrength } from './standing-strength';

export const starterExercises: StarterExercise[] = [
  ...chair,
  ...seatedMobility,
  ...seatedBalance,
  ...seatedStrength,
  ...standingMobility,
  ...standingBalance,
  ...standingStrength,
  ...bands,
  ...dumbbells,
  ...pullUpBar,
  ...machines,
];
