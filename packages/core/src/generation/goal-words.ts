/** The English that a typed goal is read with. Words are folded: lower case, and no apostrophes. */

const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** What follows one of these is not wanted, to the end of the sentence. */
export const REFUSALS = setOf(`
  no not non nothing none never avoid avoiding without skip skipping except exclude excluding minus less
  hate dislike dont cant cannot shouldnt mustnt wont unable
`);

/** A clause that holds one of these, or an aim, is free of another clause's refusal or ailment. */
export const WISHES = setOf('want need love prefer more just only focus help instead better improve build');

/** Whatever shares a sentence with one of these is to be spared. */
export const AILMENTS = setOf(`
  bad sore hurt hurts hurting pain pains painful ache aches aching achy injured injury injuries surgery
  operation replacement replaced torn broken broke sprained arthritis arthritic amputee amputated prosthetic
  frozen swollen protect spare bother bothers problem problems trouble issues
`);

/** These would match by their first letters ("for" finds "Forward") or by accident ("good morning"). */
export const FILLER = setOf(`
  the and for with can get got has have had how what when where which who why you your our out off are was
  its ive all any one two three but too ten per put set let use see try way day into from that this than then
  them some work works workout workouts exercise exercises routine session move moves good morning low high
  long short slow body side upper lower left right down over under after before place front start keep stay
  feel make build improve better should could would minute minutes min mins time today really little bit lot
  again above below near about around much very enough may since been will also still even year years
  please help want need like love prefer more just only focus instead thing things something anything
`);

/** Runs of words that mean one thing. An empty meaning drops the run. */
export const PHRASES: [RegExp, string][] = [
  [/\b(get|getting|go|come|ease|easing) back\b|\bback (in|into) /g, ''],
  [/\b(lose|losing|drop|shed) (some )?weight\b|\bweight loss\b/g, 'cardio'],
  [/\b(easy|gentle|careful) (on|with)\b|\bkind to\b|\bleave out\b|\bstay off\b/g, 'avoid'],
  [/\b(not|nothing) (too |very )?(hard|difficult|strenuous|intense)\b/g, 'gentle'],
  [/\b(no|without) (any )?equipment( please)?$/g, 'no_equipment'],
  [/\blower body\b/g, 'legs'],
  [/\b(upper|lower) (body|back)\b/g, '$1_$2'],
  [/\b(push|pull|sit|press|chin|warm) (ups?)\b/g, '$1_$2'],
  [/\bsit to stands?\b/g, 'sit_to_stand'],
  [/\bsitting down\b|\b(in|from|on) (a|my|the) chair\b/g, 'seated'],
];

export const SEATED = setOf('seated sitting wheelchair');
export const STANDING = setOf('stand standing');
export const GENTLE = setOf('gentle gently easy light beginner');
export const HARD = setOf('hard harder tough tougher challenge challenging intense advanced');

/** Everyday words for a goal. They ask for it however they are put: "I don't want to fall". */
export const AIMS: Record<string, ReadonlySet<string>> = {
  balance: setOf('fall falls falling steady steadier unsteady stability stable wobbly'),
  strength: setOf('strong stronger strengthen strengthening muscle muscles weak tone'),
  mobility: setOf(
    'flexible flexibility stiff stiffness loose looser loosen loosening limber supple stretching',
  ),
  cardio: setOf('stamina endurance aerobic'),
  relaxation: setOf('relax relaxing calm sleep stress unwind'),
};

const LEGS = ['leg', 'thigh', 'calf', 'knee', 'squat', 'glutes'];
const CORE = ['core', 'abs'];

/** Other searches that a word stands for. */
export const RELATED: ReadonlyMap<string, string[]> = new Map([
  ['leg', LEGS],
  ['legs', LEGS],
  ['stairs', LEGS],
  ['knee', ['squat', 'lunge', 'sit to stand']],
  ['knees', ['squat', 'lunge', 'sit to stand']],
  ['upper_body', ['arm', 'shoulder', 'chest', 'upper back']],
  ['back', ['spine', 'spinal']],
  ['lower_back', ['spine', 'spinal']],
  ['belly', CORE],
  ['stomach', CORE],
  ['tummy', CORE],
  ['ground', ['floor']],
  ['kneeling', ['all fours']],
  ['jumping', ['jump']],
]);

const LEG_WORK = ['ankle', 'heel', 'foot', 'toe', 'hip', 'hamstring', 'march', 'steps', 'jacks', 'deadlift'];
const ARM_WORK = ['arm', 'shoulder', 'overhead', 'press', 'push', 'pull', 'row', 'punches', 'reach', 'hang'];
const FOOT_WORK = ['ankle', 'heel', 'foot', 'feet', 'toe', 'calf', 'march', 'steps', 'jacks'];

/** What else to leave out to spare a part of the body, named in the singular: its neighbours move it too. */
export const ALSO_SPARED: ReadonlyMap<string, string[]> = new Map([
  ['leg', LEG_WORK],
  ['foot', FOOT_WORK],
  ['feet', FOOT_WORK],
  ['ankle', FOOT_WORK],
  ['shoulder', ARM_WORK],
  ['arm', ARM_WORK],
]);
