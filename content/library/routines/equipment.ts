import { circuit, flow, routine } from './define';

export const equipmentRoutines = [
  routine(
    'seated-bands-10',
    'Seated Band Basics',
    flow('seated-march', 'seated-shoulder-rolls'),
    circuit(
      { rest: 25 },
      'seated-band-row',
      'seated-band-chest-press',
      'seated-band-knee-openers',
      'seated-band-pull-apart',
    ),
    flow('seated-chest-stretch', 'seated-breathing'),
  ),
  routine(
    'dumbbells-10',
    'Dumbbell Basics',
    flow('march-in-place', 'arm-circles'),
    circuit({ rest: 25 }, 'goblet-squat', 'dumbbell-row', 'dumbbell-deadlift', 'dumbbell-curl'),
    flow('standing-hamstring-stretch', 'standing-chest-stretch'),
  ),
];
