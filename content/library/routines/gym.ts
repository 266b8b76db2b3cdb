import { circuit, flow, routine } from './define';
import { longStandingWindDown, standingWarmUp, standingWindDown } from './parts';

export const gym = [
  routine(
    'pull-up-bar-10',
    'First Steps on the Pull-Up Bar',
    standingWarmUp,
    circuit({ rounds: 2, rest: 25 }, 'supported-hang', 'mini-squat', 'wall-push-up'),
    flow('standing-chest-stretch'),
  ),
  routine(
    'pull-up-bar-20',
    'Pull-Up Bar Circuit',
    standingWarmUp,
    flow('supported-hang'),
    circuit({ rounds: 2, rest: 45 }, 'pull-up', 'split-squat', 'hanging-knee-raise', 'counter-push-up'),
    flow('standing-side-bend'),
    standingWindDown,
  ),
  routine(
    'gym-20',
    'First Visit to the Gym',
    flow('exercise-bike', 'arm-circles'),
    circuit({ rounds: 2, rest: 35 }, 'lat-pulldown', 'sit-to-stand', 'cable-row', 'triceps-pushdown'),
    standingWindDown,
  ),
  routine(
    'gym-30',
    'Gym Machine Circuit',
    flow('exercise-bike', 'arm-circles'),
    circuit(
      { rounds: 2, rest: 45 },
      'goblet-squat',
      'lat-pulldown',
      'counter-push-up',
      'cable-row',
      'heel-raises',
      'triceps-pushdown',
    ),
    longStandingWindDown,
  ),
  routine(
    'gym-45',
    'Full Gym Session',
    flow('exercise-bike', 'arm-circles', 'leg-swings'),
    circuit({ rounds: 3, rest: 45 }, 'goblet-squat', 'lat-pulldown', 'counter-push-up', 'dumbbell-deadlift'),
    circuit({ rounds: 2, rest: 45 }, 'cable-row', 'triceps-pushdown', 'farmers-march'),
    flow('exercise-bike'),
    longStandingWindDown,
  ),
];
