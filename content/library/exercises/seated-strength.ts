import { defineExercises, SEATED, SHOULDER_CAUTION, SIT_FORWARD, SIT_ANYWHERE, SIT_TALL } from './define';

export const seatedStrength = defineExercises({ category: 'strength', locations: SEATED }, [
  {
    slug: 'seated-knee-extension',
    title: 'Seated Knee Extension',
    aliases: ['leg extension', 'leg straightening', 'quads', 'thighs'],
    duration_sec: 90,
    steps: [
      SIT_TALL,
      'Slowly straighten one knee, toes pointing up.',
      'Pause without locking the knee, then lower slowly.',
      'Change legs each time.',
    ],
    easier_way: 'Lift your foot only halfway.',
    caution: 'Stay within a range that does not hurt your knee.',
  },
  {
    slug: 'seated-heel-raises',
    title: 'Seated Heel Raises',
    aliases: ['seated calf raises', 'calves', 'ankles'],
    steps: [
      SIT_FORWARD,
      'Rest your hands on your thighs and press down lightly.',
      'Lift both heels as high as you can.',
      'Pause, then lower them slowly.',
    ],
    easier_way: 'Do not press with your hands.',
  },
  {
    slug: 'seated-shoulder-blade-squeeze',
    title: 'Seated Shoulder Blade Squeeze',
    aliases: ['scapular retraction', 'air row', 'posture', 'upper body', 'wheelchair'],
    steps: [
      SIT_FORWARD,
      'Reach both arms forward, thumbs up.',
      'Draw your elbows back past your ribs and squeeze your shoulder blades together.',
      'Pause, then reach forward again.',
    ],
    easier_way: 'Leave your hands in your lap and just squeeze.',
  },
  {
    slug: 'seated-arm-raises',
    title: 'Seated Arm Raises',
    aliases: ['front raises', 'shoulder flexion', 'upper body', 'wheelchair'],
    steps: [
      SIT_TALL,
      'Start with your arms by your sides, thumbs forward.',
      'Slowly raise both arms in front of you to eye level.',
      'Pause, then lower them just as slowly.',
    ],
    easier_way: 'Bend your elbows, or raise one arm at a time.',
    caution: SHOULDER_CAUTION,
  },
  {
    slug: 'seated-goalpost-press',
    title: 'Seated Goalpost Press',
    aliases: ['cactus arms', 'overhead press', 'shoulders', 'upper body', 'wheelchair'],
    steps: [
      SIT_ANYWHERE,
      'Lift your elbows out to the sides, hands pointing up.',
      'Slowly press your hands overhead.',
      'Pull your elbows down again, squeezing your upper back.',
    ],
    easier_way: 'Keep your elbows in front of you and press halfway.',
    caution: SHOULDER_CAUTION,
  },
  {
    slug: 'seated-lean-back',
    title: 'Seated Lean-Back',
    aliases: ['chair sit-up', 'abs', 'core', 'stomach'],
    difficulty: 'moderate',
    steps: [
      SIT_FORWARD,
      'Cross your arms over your chest and tighten your stomach.',
      'Lean back slowly with a long spine, stopping short of the backrest.',
      'Breathe out as you come upright.',
    ],
    easier_way: 'Hold the seat and lean only an inch or two.',
    caution: 'Stop if your lower back aches. Skip this with a hernia or after recent stomach surgery.',
  },
]);
