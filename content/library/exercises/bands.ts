import {
  ANYWHERE,
  defineExercises,
  HOLD_SUPPORT,
  SEATED,
  SIT_FORWARD,
  SIT_ANYWHERE,
  STAND_TALL,
} from './define';

const BAND_CAUTION = 'Check the band for nicks first, and never let go of it while it is stretched.';
const UNDERFOOT_CAUTION =
  'Wear shoes, and make sure that the band cannot slip off them. Check it for nicks first.';
const PULL_APART = [
  'Hold the band in front of your chest, hands shoulder-width apart.',
  'With your elbows soft, pull your hands wide and squeeze your shoulder blades.',
  'Pause, then return slowly.',
];
const STAND_ON_BAND = 'Stand on the middle of the band with both feet, an end in each hand.';

export const bands = defineExercises({ category: 'strength', locations: ANYWHERE, equipment: ['bands'] }, [
  {
    slug: 'seated-band-row',
    title: 'Seated Band Row',
    aliases: ['resistance band row', 'upper back', 'posture'],
    locations: SEATED,
    steps: [
      'Sit at the front of a firm chair, legs out and heels on the floor.',
      'Loop the band around your soles and hold an end in each hand.',
      'Sit tall and pull your elbows back past your ribs.',
      'Pause, then let your arms out slowly.',
    ],
    easier_way: 'Hold the band nearer its ends.',
    caution: UNDERFOOT_CAUTION,
  },
  {
    slug: 'seated-band-pull-apart',
    title: 'Seated Band Pull-Apart',
    aliases: ['reverse fly', 'posture', 'upper body', 'wheelchair'],
    locations: SEATED,
    steps: [SIT_ANYWHERE, ...PULL_APART],
    easier_way: 'Start with your hands wider apart.',
    caution: BAND_CAUTION,
  },
  {
    slug: 'seated-band-chest-press',
    title: 'Seated Band Chest Press',
    aliases: ['band push', 'chest', 'upper body', 'wheelchair'],
    locations: SEATED,
    steps: [
      SIT_FORWARD,
      'Pass the band behind your back and under your arms, an end in each hand.',
      'Press both hands forward without locking your elbows.',
      'Pause, then return slowly.',
    ],
    easier_way: 'Hold the band nearer its ends.',
    caution: BAND_CAUTION,
  },
  {
    slug: 'seated-band-knee-openers',
    title: 'Seated Band Knee Openers',
    aliases: ['hip abduction', 'seated clamshell', 'hips'],
    locations: SEATED,
    steps: [
      SIT_FORWARD,
      'Loop the band around your thighs, just above the knees.',
      'Press your knees apart, keeping your feet in place.',
      'Pause, then return slowly.',
    ],
    easier_way: 'Use a looser loop.',
    caution: 'Wear the band over clothing, and not over fragile skin or a wound.',
  },
  {
    slug: 'band-curl',
    title: 'Standing Band Curl',
    aliases: ['biceps curl', 'arm curl', 'arms'],
    steps: [
      STAND_ON_BAND,
      'With your elbows at your sides, curl your hands toward your shoulders.',
      'Pause, then lower slowly.',
    ],
    easier_way: 'Curl one arm at a time.',
    caution: UNDERFOOT_CAUTION,
  },
  {
    slug: 'band-pull-apart',
    title: 'Standing Band Pull-Apart',
    aliases: ['reverse fly', 'posture', 'upper back'],
    steps: [STAND_TALL, ...PULL_APART],
    easier_way: 'Start with your hands wider apart.',
    caution: BAND_CAUTION,
  },
  {
    slug: 'band-side-steps',
    title: 'Band Side Steps',
    aliases: ['lateral band walk', 'monster walk', 'hips', 'glutes'],
    difficulty: 'moderate',
    steps: [
      'Sit down to loop the band just above your knees, then stand.',
      HOLD_SUPPORT,
      'Bend your knees a little and step one foot out to the side.',
      'Bring it back slowly, and change legs each time.',
    ],
    easier_way: 'Use a looser loop and a smaller step.',
    caution: 'Take the band off before you walk away.',
  },
  {
    slug: 'band-deadlift',
    title: 'Band Deadlift',
    aliases: ['band hip hinge', 'glutes', 'hamstrings'],
    difficulty: 'moderate',
    steps: [
      STAND_ON_BAND,
      'Push your hips back until your hands are near your knees, back long.',
      'Squeeze your buttocks to stand tall, arms straight.',
    ],
    easier_way: 'Leave more slack and tip less far.',
    caution: 'Bend at the hips, not the waist. Stop if your back hurts.',
  },
]);
