import { bandMotions, dumbbellMotions } from './bands-and-weights';
import { chairMotions } from './chair';
import { gymMotions } from './gym';
import type { Motions } from './motion';
import { seatedBalanceMotions } from './seated-balance';
import { seatedMobilityMotions } from './seated-mobility';
import { seatedStrengthMotions } from './seated-strength';
import { standingBalanceMotions } from './standing-balance';
import { standingMobilityMotions } from './standing-mobility';
import { standingStrengthMotions } from './standing-strength';

export const motions: Motions = {
  ...chairMotions,
  ...seatedMobilityMotions,
  ...seatedBalanceMotions,
  ...seatedStrengthMotions,
  ...standingMobilityMotions,
  ...standingBalanceMotions,
  ...standingStrengthMotions,
  ...bandMotions,
  ...dumbbellMotions,
  ...gymMotions,
};
