import { defineExercises, HIP_CAUTION, SEATED, SIT_FORWARD, TRUNK_CAUTION } from './define';

export const seatedBalance = defineExercises({ category: 'balance', locations: SEATED }, [
  {
    slug: 'seated-weight-shifts',
    title: 'Seated Weight Shifts',
    aliases: ['side leans', 'sitting balance', 'upper body', 'wheelchair'],
    steps: [
      SIT_FORWARD,
      'Cross your arms over your chest.',
      'Lean a little to one side, so that hip takes your weight.',
      'Come back to the middle, and change sides each time.',
    ],
    easier_way: 'Hold the sides of the seat.',
    caution: TRUNK_CAUTION,
  },
  {
    slug: 'seated-forward-reach',
    title: 'Seated Forward Reach',
    aliases: ['functional reach', 'sitting balance', 'upper body', 'wheelchair'],
    steps: [
      SIT_FORWARD,
      'Keep one hand on your thigh and raise the other in front of you.',
      'Lean from the hips to reach a few inches farther.',
      'Sit tall again, and change arms each time.',
    ],
    easier_way: 'Reach without leaning.',
    caution: TRUNK_CAUTION,
  },
  {
    slug: 'seated-side-reach',
    title: 'Seated Side Reach',
    aliases: ['lateral reach', 'sitting balance', 'upper body', 'wheelchair'],
    steps: [
      SIT_FORWARD,
      'Hold the seat with one hand and lift the other arm out to the side.',
      'Reach a few inches farther, looking toward your hand.',
      'Sit tall again, and change sides each time.',
    ],
    easier_way: 'Reach low, and barely lean.',
    caution: TRUNK_CAUTION,
  },
  {
    slug: 'seated-trunk-circles',
    title: 'Seated Trunk Circles',
    aliases: ['body circles', 'core control', 'upper body', 'wheelchair'],
    steps: [
      SIT_FORWARD,
      'Rest your hands on your thighs.',
      'Lean from the hips to draw a slow circle with your head and chest.',
      'Pause in the middle, then circle the other way.',
    ],
    easier_way: 'Hold the seat and make the circle small.',
    caution: TRUNK_CAUTION,
  },
  {
    slug: 'seated-knee-lift-hold',
    title: 'Seated Knee Lift and Hold',
    aliases: ['one-leg sitting balance', 'core'],
    steps: [
      SIT_FORWARD,
      'Hold your arms out low to the sides.',
      'Lift one foot and stay steady for a count of three, without leaning back.',
      'Set it down, and change legs each time.',
    ],
    easier_way: 'Hold the seat, and lift only your heel.',
    caution: HIP_CAUTION,
  },
  {
    slug: 'seated-opposite-lift',
    title: 'Seated Opposite Arm and Leg Lift',
    aliases: ['seated bird dog', 'coordination', 'core'],
    difficulty: 'moderate',
    steps: [
      SIT_FORWARD,
      'Straighten one leg as you raise the opposite arm.',
      'Stay tall and steady for a count of two.',
      'Lower both, and change sides each time.',
    ],
    easier_way: 'Lift the arm first, lower it, then lift the leg.',
    caution: TRUNK_CAUTION,
  },
]);
