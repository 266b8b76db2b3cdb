import { circuit, flow, routine } from './define';
import { longSeatedWarmUp, longSeatedWindDown, seatedWarmUp, seatedWindDown, upperBodyWarmUp } from './parts';

export const chair = [
  routine(
    'seated-cardio-5',
    'Chair Movement Break',
    circuit(
      { rest: 5 },
      'seated-march',
      'seated-arm-swings',
      'seated-side-steps',
      'seated-overhead-reaches',
      'seated-breathing',
    ),
  ),
  routine(
    'seated-cardio-10',
    'Gentle Chair Cardio',
    seatedWarmUp,
    flow(
      'seated-heel-taps',
      'seated-punches',
      'seated-side-steps',
      'seated-breaststroke',
      'seated-overhead-reaches',
    ),
    seatedWindDown,
  ),
  routine(
    'seated-cardio-20',
    'Lively Chair Cardio',
    longSeatedWarmUp,
    circuit(
      { rounds: 2, rest: 20 },
      'seated-punches',
      'seated-cross-march',
      'seated-breaststroke',
      'seated-jacks',
    ),
    flow('seated-side-steps'),
    longSeatedWindDown,
  ),
  routine(
    'upper-body-10',
    'Seated Upper Body Only: Basics',
    upperBodyWarmUp,
    circuit(
      { rest: 15 },
      'seated-punches',
      'seated-shoulder-blade-squeeze',
      'seated-breaststroke',
      'seated-arm-raises',
      'seated-trunk-twist',
    ),
    seatedWindDown,
  ),
  routine(
    'upper-body-20',
    'Seated Upper Body Only: Circuit',
    upperBodyWarmUp,
    circuit(
      { rounds: 2, rest: 20 },
      'seated-punches',
      'seated-shoulder-blade-squeeze',
      'seated-weight-shifts',
      'seated-goalpost-press',
      'seated-breaststroke',
    ),
    flow('seated-trunk-twist', 'seated-neck-turns', 'seated-shoulder-stretch'),
    seatedWindDown,
  ),
];
