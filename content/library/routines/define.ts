import type { StarterRoutine } from '../types';

type Items = StarterRoutine['items'];

/** Time to get into the next position. */
const CHANGE_OVER_SEC = 10;
const BETWEEN_ROUNDS_SEC = 45;

function withLastRest(items: Items, rest_sec: number): Items {
  return items.map((item, index) => (index === items.length - 1 ? { ...item, rest_sec } : item));
}

/** Easy movements, one after another: a warm-up, mobility work or a wind-down. */
export function flow(...slugs: string[]): Items {
  return slugs.map((exercise) => ({ exercise, rest_sec: CHANGE_OVER_SEC }));
}

/** Main work, with a longer breather between its rounds. */
export function circuit({ rounds = 1, rest }: { rounds?: number; rest: number }, ...slugs: string[]): Items {
  const round = slugs.map((exercise) => ({ exercise, rest_sec: rest }));
  return [
    ...Array.from({ length: rounds - 1 }, () => withLastRest(round, BETWEEN_ROUNDS_SEC)).flat(),
    ...round,
  ];
}

export function routine(slug: string, title: string, ...parts: Items[]): StarterRoutine {
  return { slug, title, items: withLastRest(parts.flat(), 0) };
}
