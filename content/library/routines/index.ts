import type { StarterRoutine } from '../types';
import { balance } from './balance';
import { bands } from './bands';
import { chair } from './chair';
import { dumbbells } from './dumbbells';
import { gym } from './gym';
import { mobility } from './mobility';
import { strength } from './strength';

export const starterRoutines: StarterRoutine[] = [
  ...mobility,
  ...balance,
  ...strength,
  ...chair,
  ...bands,
  ...dumbbells,
  ...gym,
];
