import { circuit, flow, routine } from './define';

export const standingRoutines = [
  routine(
    'standing-mobility-10',
    'Standing Morning Loosener',
    flow('march-in-place', 'arm-circles'),
    flow('hip-circles', 'standing-trunk-turns', 'leg-swings', 'standing-side-bend'),
    flow('calf-stretch', 'standing-chest-stretch', 'reach-and-breathe'),
  ),
  routine(
    'standing-balance-10',
    'Steady on Your Feet',
    flow('march-in-place', 'arm-circles'),
    flow('standing-weight-shifts', 'heel-toe-rocks', 'heel-to-toe-stand', 'sideways-walk', 'one-leg-stand'),
    flow('calf-stretch', 'standing-chest-stretch'),
  ),
  routine(
    'standing-strength-10',
    'Everyday Strength Basics',
    flow('march-in-place', 'arm-circles'),
    circuit({ rest: 15 }, 'sit-to-stand', 'wall-push-up', 'side-leg-raise', 'heel-raises'),
    flow('calf-stretch', 'standing-chest-stretch'),
  ),
];
