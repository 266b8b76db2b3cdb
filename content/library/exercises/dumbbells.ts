import {
  defineExercises,
  INDOORS,
  SEATED,
  SHOULDER_CAUTION,
  SIT_ANYWHERE,
  SIT_TALL,
  STAND_TALL,
} from './define';

const WEIGHT_CAUTION = 'Choose a weight that you can lift smoothly ten times, and do not hold your breath.';
const BACK_CAUTION = 'Keep your back long, never rounded. Stop if it hurts.';
const CURL = [
  'Hold a dumbbell in each hand, arms down and palms forward.',
  'With your elbows at your sides, curl the weights toward your shoulders.',
  'Pause, then lower slowly.',
];

export const dumbbells = defineExercises(
  { category: 'strength', locations: INDOORS, equipment: ['dumbbells'] },
  [
    {
      slug: 'seated-dumbbell-curl',
      title: 'Seated Dumbbell Curl',
      aliases: ['biceps curl', 'hand weights', 'upper body', 'wheelchair'],
      locations: SEATED,
      steps: [SIT_TALL, ...CURL],
      easier_way: 'Curl one arm at a time.',
      caution: WEIGHT_CAUTION,
    },
    {
      slug: 'seated-dumbbell-side-raise',
      title: 'Seated Dumbbell Side Raise',
      aliases: ['lateral raise', 'hand weights', 'shoulders', 'upper body', 'wheelchair'],
      locations: SEATED,
      steps: [
        SIT_TALL,
        'Hold a light dumbbell in each hand, arms down.',
        'With your elbows soft, lift your arms out to just below shoulder height.',
        'Pause, then lower slowly.',
      ],
      easier_way: 'Bend your elbows more, or put the weights down.',
      caution: SHOULDER_CAUTION,
    },
    {
      slug: 'seated-dumbbell-press',
      title: 'Seated Dumbbell Shoulder Press',
      aliases: ['overhead press', 'military press', 'hand weights', 'upper body', 'wheelchair'],
      locations: SEATED,
      difficulty: 'moderate',
      steps: [
        SIT_ANYWHERE,
        'Hold a dumbbell beside each shoulder, palms forward.',
        'Breathe out and press them overhead, without arching your back.',
        'Lower them slowly to your shoulders.',
      ],
      easier_way: 'Press one arm at a time, with a lighter weight.',
      caution: 'Skip overhead lifting if your shoulder pinches or your blood pressure is not under control.',
    },
    {
      slug: 'dumbbell-curl',
      title: 'Standing Dumbbell Curl',
      aliases: ['biceps curl', 'hand weights', 'arms'],
      steps: [STAND_TALL, ...CURL],
      easier_way: 'Curl one arm at a time.',
      caution: WEIGHT_CAUTION,
    },
    {
      slug: 'goblet-squat',
      title: 'Goblet Squat',
      aliases: ['dumbbell squat', 'weighted squat', 'legs'],
      difficulty: 'moderate',
      steps: [
        'Stand with your feet shoulder-width apart, one dumbbell upright at your chest.',
        'Push your hips back and bend your knees, chest lifted and heels down.',
        'Breathe out as you press up to standing.',
      ],
      easier_way: 'Squat to a chair, without the weight.',
      caution: WEIGHT_CAUTION,
    },
    {
      slug: 'dumbbell-deadlift',
      title: 'Dumbbell Deadlift',
      aliases: ['romanian deadlift', 'RDL', 'glutes', 'hamstrings'],
      difficulty: 'moderate',
      steps: [
        STAND_TALL,
        'Hold the dumbbells in front of your thighs.',
        'Push your hips back and lower the weights to your knees, close to your legs.',
        'Squeeze your buttocks to stand tall.',
      ],
      easier_way: 'Lower only to the middle of your thighs.',
      caution: BACK_CAUTION,
    },
    {
      slug: 'dumbbell-row',
      title: 'Bent-Over Dumbbell Row',
      aliases: ['two-arm row', 'upper back', 'hand weights'],
      difficulty: 'moderate',
      steps: [
        'With a dumbbell in each hand, bend your knees and tip forward from the hips.',
        'Pull your elbows back until the weights reach your ribs.',
        'Pause, then lower them slowly.',
      ],
      easier_way: 'Row with one arm, the other hand on a counter.',
      caution: BACK_CAUTION,
    },
    {
      slug: 'farmers-march',
      title: "Farmer's March",
      aliases: ["farmer's carry", 'loaded march', 'grip', 'core'],
      category: 'balance',
      difficulty: 'moderate',
      steps: [
        STAND_TALL,
        'Hold a dumbbell at each side.',
        'Slowly lift one knee without leaning, then set the foot down.',
        'Change legs each time.',
      ],
      easier_way: 'Hold one dumbbell, with your other hand on a counter.',
      caution: 'Try this only when you can stand on one leg for 10 seconds without holding on.',
    },
  ],
);
