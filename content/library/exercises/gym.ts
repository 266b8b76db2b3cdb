import { ANYWHERE, defineExercises } from './define';

const BAR_CAUTION = 'Check that the bar is firmly fixed. Skip this with a shoulder injury or a weak grip.';
const MACHINE_CAUTION = 'Start light, and do not hold your breath. Ask the gym staff to help you set it up.';

export const pullUpBar = defineExercises(
  { category: 'strength', locations: ANYWHERE, equipment: ['pull_up_bar'] },
  [
    {
      slug: 'supported-hang',
      title: 'Feet-Down Bar Hang',
      aliases: ['assisted dead hang', 'lat stretch', 'grip'],
      category: 'mobility',
      difficulty: 'moderate',
      duration_sec: 45,
      steps: [
        'Hold a bar that you can reach with your feet flat.',
        'Bend your knees until your arms are straight and take some of your weight.',
        'Hold for 10 seconds, stand up, and repeat.',
      ],
      easier_way: 'Keep nearly all your weight on your feet.',
      caution: BAR_CAUTION,
    },
    {
      slug: 'hanging-knee-raise',
      title: 'Hanging Knee Raise',
      aliases: ['knee tucks', 'abs', 'core'],
      difficulty: 'challenging',
      duration_sec: 30,
      steps: [
        'Hang from the bar, palms forward.',
        'Lift your knees to hip height without swinging.',
        'Lower them slowly.',
      ],
      easier_way: 'Keep one foot on a box and lift the other knee.',
      caution: BAR_CAUTION,
    },
    {
      slug: 'pull-up',
      title: 'Pull-Up',
      aliases: ['chin-up', 'lats', 'upper back'],
      difficulty: 'challenging',
      duration_sec: 30,
      steps: [
        'Hang from the bar, hands a little wider than your shoulders.',
        'Pull your elbows down until your chin reaches the bar.',
        'Lower slowly. Step down and rest whenever you need to.',
      ],
      easier_way: 'Keep your feet on a box and let your legs help.',
      caution: BAR_CAUTION,
    },
  ],
);

export const machines = defineExercises(
  { category: 'strength', locations: ['gym'], equipment: ['full_gym'] },
  [
    {
      slug: 'lat-pulldown',
      title: 'Lat Pulldown',
      aliases: ['pulldown machine', 'cable', 'upper back'],
      difficulty: 'moderate',
      steps: [
        'Sit with your thighs under the pad and hold the bar wider than your shoulders.',
        'Lean back slightly and pull the bar to the top of your chest.',
        'Let it rise slowly.',
      ],
      easier_way: 'Use less weight and pull only to your chin.',
      caution: 'Pull in front of your head, never behind your neck.',
    },
    {
      slug: 'cable-row',
      title: 'Cable Row',
      aliases: ['seated row machine', 'low row', 'upper back'],
      difficulty: 'moderate',
      steps: [
        'Sit tall on the bench, feet planted, and hold the handle with both hands.',
        'Pull it to your lower ribs, without rocking back.',
        'Pause, then let your arms out slowly.',
      ],
      easier_way: 'Use the lightest plate.',
      caution: MACHINE_CAUTION,
    },
    {
      slug: 'triceps-pushdown',
      title: 'Cable Triceps Pushdown',
      aliases: ['triceps pressdown', 'cable machine', 'arms'],
      difficulty: 'moderate',
      steps: [
        'Face the high pulley and hold the bar, elbows bent at your sides.',
        'Press the bar down to your thighs, keeping your elbows still.',
        'Let it rise slowly.',
      ],
      easier_way: 'Use the lightest plate.',
      caution: MACHINE_CAUTION,
    },
    {
      slug: 'exercise-bike',
      title: 'Easy Exercise Bike',
      aliases: ['stationary bike', 'cycling', 'cardio', 'knees', 'warm-up'],
      category: 'mobility',
      duration_sec: 180,
      steps: [
        'Set the saddle so that your knee stays a little bent at the lowest point.',
        'Hold the handlebar lightly.',
        'Pedal smoothly, at a pace at which you could talk.',
      ],
      easier_way: 'Turn the resistance off, or use a bike with a backrest.',
      caution: 'Let the pedals stop before you get off.',
    },
  ],
);
