// Warm-ups and wind-downs that many routines share.
import { flow } from './define';

export const seatedWarmUp = flow('seated-march', 'seated-shoulder-rolls');
export const longSeatedWarmUp = flow(
  'seated-march',
  'seated-arm-swings',
  'seated-heel-taps',
  'seated-shoulder-rolls',
);
export const upperBodyWarmUp = flow('seated-arm-swings', 'seated-shoulder-rolls');
export const seatedWindDown = flow('seated-chest-stretch', 'seated-breathing');
export const longSeatedWindDown = flow(
  'seated-hamstring-stretch',
  'seated-shoulder-stretch',
  'seated-chest-stretch',
  'seated-breathing',
);

export const standingWarmUp = flow('march-in-place', 'arm-circles');
export const longStandingWarmUp = flow('march-in-place', 'arm-circles', 'hip-circles', 'leg-swings');
export const standingWindDown = flow('calf-stretch', 'standing-chest-stretch');
export const longStandingWindDown = flow(
  'calf-stretch',
  'standing-hamstring-stretch',
  'standing-chest-stretch',
  'reach-and-breathe',
);
