import { circuit, flow, routine } from './define';

export const seatedRoutines = [
  routine(
    'seated-mobility-5',
    'Seated Neck and Shoulder Release',
    flow(
      'seated-arm-swings',
      'seated-shoulder-rolls',
      'seated-neck-turns',
      'seated-chest-stretch',
      'seated-neck-stretch',
    ),
  ),
  routine(
    'seated-mobility-10',
    'Seated Morning Loosener',
    flow('seated-march', 'seated-shoulder-rolls'),
    flow(
      'seated-neck-turns',
      'seated-cat-cow',
      'seated-trunk-twist',
      'seated-side-bend',
      'seated-ankle-pumps',
    ),
    flow('seated-chest-stretch', 'seated-breathing'),
  ),
  routine(
    'seated-balance-5',
    'Quick Sitting Balance',
    flow('seated-arm-swings'),
    flow('seated-weight-shifts', 'seated-forward-reach', 'seated-side-reach'),
    flow('seated-shoulder-rolls'),
  ),
  routine(
    'seated-strength-10',
    'Seated Strength Basics',
    flow('seated-march', 'seated-shoulder-rolls'),
    circuit(
      { rest: 15 },
      'seated-knee-extension',
      'seated-shoulder-blade-squeeze',
      'seated-heel-raises',
      'seated-arm-raises',
    ),
    flow('seated-chest-stretch', 'seated-hamstring-stretch'),
  ),
];
