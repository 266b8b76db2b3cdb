import type { Category, Difficulty, Gear, Location } from '@veteran-fitness/core/contract';

export interface StarterExercise {
  /** Never changes: a database remembers by it which items it has loaded. */
  slug: string;
  title: string;
  aliases: string[];
  category: Category;
  difficulty: Difficulty;
  duration_sec: number;
  equipment: Gear[];
  locations: Location[];
  /** One step per line, without numbers. */
  instructions: string;
  easier_way: string;
  caution: string | null;
}

export interface StarterRoutine {
  slug: string;
  title: string;
  /** `exercise` is an exercise's slug. */
  items: { exercise: string; rest_sec: number }[];
}

/** Each key is the name of a file in `content/clips`. */
export interface StarterClip {
  video_key: string;
  thumbnail_key: string;
}
