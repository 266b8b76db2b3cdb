import { CATEGORY_LABELS, DIFFICULTIES, joinWithAnd, type Difficulty } from '../contract';
import { listExercises, resolveSteps, type Step } from '../ranking';
import type { Exercise } from '../schemas/catalogue';
import type { WorkoutOption } from '../schemas/coach';
import type { Candidates } from './candidates';
import { validOptions, type DraftOption } from './validate';

const CHANGE_OVER_SEC = 10;
const BETWEEN_ROUNDS_SEC = 45;
const USUAL_ROUND_SEC = 540;
const MOST_ROUNDS = 3;
const LARGEST_SHARE_OF_A_ROUND = 0.4;
/** The warm-up and the wind-down each take this much of the session, within these bounds. */
const EASY_PART = { share: 0.18, minSec: 60, maxSec: 260 };
const WHOLE_ROUND_SLACK = 0.2;
const ENOUGH_AT_PLACE = 6;
const SHORTLISTED_OF_A_KIND = 16;

interface Style {
  title: (seated: string, focus: string) => string;
  hardest: Difficulty;
  restSec: number;
  /** Gives about half of the main work to other kinds of exercise than the goal's. */
  mixed: boolean;
}

const STYLES: Style[] = [
  { title: (seated, focus) => `Easy-Paced ${seated}${focus}`, hardest: 'gentle', restSec: 20, mixed: false },
  { title: (seated, focus) => `${seated}${focus} Circuit`, hardest: 'moderate', restSec: 15, mixed: false },
  { title: (seated) => `All-Round ${seated}Mix`, hardest: 'moderate', restSec: 15, mixed: true },
];

/** What one request's options are drawn from. */
interface Stock {
  candidates: Candidates;
  work: Exercise[];
  warmUps: Exercise[];
  windDowns: Exercise[];
  /** How many of the options so far hold each exercise. */
  uses: Map<Exercise, number>;
  random: () => number;
}

type Cost = (exercise: Exercise, chosen: Exercise[]) => number;

const level = (difficulty: Difficulty): number => DIFFICULTIES.indexOf(difficulty);
const isSeated = (exercise: Exercise): number => Number(exercise.locations.includes('chair'));
/** "Curl", "Row": two exercises that end alike are much the same movement. */
const movement = ({ title }: Exercise): string => title.slice(title.lastIndexOf(' ') + 1).replace(/s$/, '');
const count = <Item>(items: Item[], test: (item: Item) => boolean): number => items.filter(test).length;

function preferring(exercises: Exercise[], fewest: number, test: (item: Exercise) => boolean): Exercise[] {
  const preferred = exercises.filter(test);
  return preferred.length >= fewest ? preferred : exercises;
}

/** The best few of each kind, so that a large library costs no more to choose from than a small one. */
function shortlist(exercises: Exercise[]): Exercise[] {
  const taken = new Map<string, number>();
  return exercises.filter(({ category, difficulty, equipment }) => {
    const kind = category + difficulty + equipment.length;
    const before = taken.get(kind) ?? 0;
    taken.set(kind, before + 1);
    return before < SHORTLISTED_OF_A_KIND;
  });
}

function stockOf(candidates: Candidates, random: () => number): Stock {
  const { ranking } = candidates;
  const { location, session_minutes } = ranking.situation;
  const shortEnough = candidates.exercises.filter(({ duration_sec }) => duration_sec < session_minutes * 60);
  const usable = preferring(shortEnough, ENOUGH_AT_PLACE, ({ locations }) => locations.includes(location));
  const easy = usable.filter(
    ({ difficulty, category }) =>
      difficulty === 'gentle' && (category === 'mobility' || category === 'chair'),
  );
  // Curators mark these with an alias. Where none has, any easy movement serves.
  const easyAndNamed = (...names: string[]): Exercise[] => {
    const named = new Set(names.flatMap((q) => listExercises(ranking, { q }).items));
    return shortlist(preferring(easy, 1, (exercise) => named.has(exercise)));
  };
  return {
    candidates,
    work: shortlist(usable),
    warmUps: easyAndNamed('warm-up'),
    windDowns: easyAndNamed('cool-down', 'stretch'),
    uses: new Map(),
    random,
  };
}

/** Takes the cheapest exercise again and again, for as long as that brings the time nearer to `seconds`. */
function pick(stock: Stock, pool: Exercise[], seconds: number, restSec: number, cost: Cost): Exercise[] {
  const chosen: Exercise[] = [];
  let leftSec = seconds;
  // A gap too small for a usual exercise is left, as filling it would pick by length and not by fit.
  while (leftSec * 2 * chosen.length >= seconds - leftSec) {
    const [best] = pool
      .filter((exercise) => !chosen.includes(exercise) && exercise.duration_sec + restSec < leftSec * 2)
      .map((exercise) => {
        const staleness = 3 * (stock.uses.get(exercise) ?? 0);
        // A member who chose to stand gets mostly standing work.
        return { exercise, cost: cost(exercise, chosen) + staleness + isSeated(exercise) + stock.random() };
      })
      .sort((a, b) => a.cost - b.cost);
    if (!best) break;
    chosen.push(best.exercise);
    leftSec -= best.exercise.duration_sec + restSec;
  }
  return chosen;
}

/** What was typed comes first, then the profile's goals, then the member's equipment and variety. */
function workCost({ candidates: { wanted, ranking } }: Stock, style: Style): Cost {
  const isGoal = (exercise: Exercise): boolean => ranking.needs.goalCategories.includes(exercise.category);
  return (exercise, chosen) => {
    const strays = style.mixed && chosen.length % 2 === 1;
    const sameKind = count(chosen, ({ category }) => category === exercise.category);
    const focus = strays ? -10 * sameKind : 20 * (wanted.get(exercise) ?? 0) + 10 * Number(isGoal(exercise));
    const variety = sameKind / 2 + 2 * count(chosen, (other) => movement(other) === movement(exercise));
    return variety - focus - 2 * Number(exercise.equipment.length > 0) - level(exercise.difficulty);
  };
}

/** Whole rounds where they come near the time. A circuit from a small library may have to end partway. */
function inRounds(circuit: Exercise[], seconds: number, restSec: number): Step[] {
  const round = circuit.map((exercise, position) => ({
    exercise,
    rest_sec: position === circuit.length - 1 ? BETWEEN_ROUNDS_SEC : restSec,
  }));
  const rounds = (seconds + BETWEEN_ROUNDS_SEC - restSec) / (resolveSteps(round).total_sec || Infinity);
  const nearWhole = Math.abs(Math.round(rounds) - rounds) <= rounds * WHOLE_ROUND_SLACK;
  const length = Math.round((nearWhole ? Math.round(rounds) : rounds) * round.length);
  return Array.from({ length }, (_, position) => ({
    ...round[position % round.length]!,
    ...(position === length - 1 && { rest_sec: restSec }),
  }));
}

/** The categories that make up at least a third of the main work. */
function focusOf(main: Step[]): string {
  const { category_sec, categories } = resolveSteps(main);
  const totalSec = categories.reduce((sum, category) => sum + category_sec[category], 0);
  const leading = categories.filter((name) => name !== 'chair' && category_sec[name] * 3 >= totalSec);
  return joinWithAnd(leading.map((category) => CATEGORY_LABELS[category])) || 'Movement';
}

/** Seated exercises are kept together, to spare the member getting up and down. */
function seatedLast(part: Exercise[]): Exercise[] {
  return part.sort((a, b) => isSeated(a) - isSeated(b));
}

function easyPart(stock: Stock, pool: Exercise[], sessionSec: number): Step[] {
  const seconds = Math.min(Math.max(sessionSec * EASY_PART.share, EASY_PART.minSec), EASY_PART.maxSec);
  const cost: Cost = (exercise) => -Number(stock.candidates.wanted.has(exercise));
  const chosen = seatedLast(pick(stock, pool, seconds, CHANGE_OVER_SEC, cost));
  return chosen.map((exercise) => ({ exercise, rest_sec: CHANGE_OVER_SEC }));
}

function mainWork(stock: Stock, style: Style, sessionSec: number, warmUp: Step[], windDown: Step[]): Step[] {
  const easy = [...warmUp, ...windDown];
  const seconds = sessionSec - resolveSteps(easy).total_sec + CHANGE_OVER_SEC;
  const rounds = Math.min(Math.ceil(seconds / USUAL_ROUND_SEC), MOST_ROUNDS);
  const roundSec = (seconds - (rounds - 1) * (BETWEEN_ROUNDS_SEC - style.restSec)) / rounds;

  const hardest = level(style.hardest) + Number(stock.candidates.goal.effort === 'hard');
  // A long session's easy parts can use up the gentle mobility work, so it may come round again.
  const barred = rounds === MOST_ROUNDS && style.hardest === 'gentle' ? [warmUp.at(-1), windDown[0]] : easy;
  const wishes: ((exercise: Exercise) => boolean)[] = [
    ({ difficulty }) => level(difficulty) <= hardest,
    (exercise) => !barred.some((step) => step?.exercise === exercise),
    ({ duration_sec }) => duration_sec <= roundSec * LARGEST_SHARE_OF_A_ROUND,
  ];
  const pool = wishes.reduce((exercises, wish) => preferring(exercises, 2, wish), stock.work);
  const circuit = seatedLast(pick(stock, pool, roundSec, style.restSec, workCost(stock, style)));
  return inRounds(circuit, seconds, style.restSec);
}

function draft(stock: Stock, style: Style): DraftOption {
  const sessionSec = stock.candidates.ranking.situation.session_minutes * 60;
  const warmUp = easyPart(stock, stock.warmUps, sessionSec).reverse();
  const unused = stock.windDowns.filter((exercise) => !warmUp.some((step) => step.exercise === exercise));
  const windDown = easyPart(stock, unused, sessionSec);
  const main = mainWork(stock, style, sessionSec, warmUp, windDown);

  const steps = [...warmUp, ...main, ...windDown];
  const used = new Set(steps.map((step) => step.exercise));
  used.forEach((exercise) => stock.uses.set(exercise, (stock.uses.get(exercise) ?? 0) + 1));
  return {
    title: style.title(Array.from(used).every(isSeated) ? 'Seated ' : '', focusOf(main)),
    items: steps.map(({ exercise, rest_sec }) => ({ id: exercise.id, rest_sec })),
  };
}

/**
 * Options made without a model: each a warm-up, a circuit in rounds and a wind-down. `random` settles ties, so
 * that asking again gives something new.
 */
export function buildOptions(candidates: Candidates, random: () => number): WorkoutOption[] {
  const stock = stockOf(candidates, random);
  const drafts = STYLES.map((style) => draft(stock, style));
  const offered = new Map(Array.from(stock.uses.keys(), (exercise) => [exercise.id, exercise]));
  return validOptions(drafts, offered, candidates.ranking.situation.session_minutes);
}
