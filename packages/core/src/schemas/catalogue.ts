import { z } from 'zod';
import {
  CATEGORIES,
  DIFFICULTIES,
  GEAR,
  LIMITS,
  LOCATIONS,
  ROUTINE_SOURCES,
  TEXT_RULES,
  VIDEO_KINDS,
} from '../contract';
import { id, text, timestamp } from './common';

export const exercise = z.object({
  id,
  title: z.string(),
  aliases: z.array(z.string()),
  category: z.enum(CATEGORIES),
  difficulty: z.enum(DIFFICULTIES),
  duration_sec: z.int(),
  equipment: z.array(z.enum(GEAR)),
  locations: z.array(z.enum(LOCATIONS)),
  /** One step per line. */
  instructions: z.string(),
  easier_way: z.string().nullable(),
  caution: z.string().nullable(),
  video_key: z.string().nullable(),
  video_kind: z.enum(VIDEO_KINDS).nullable(),
  thumbnail_key: z.string().nullable(),
  vetted: z.boolean(),
  published: z.boolean(),
});

export const routineItem = z.object({ exercise_id: id, rest_sec: z.int().min(0).max(LIMITS.restSec) });
export const routineItems = z
  .array(routineItem)
  .min(1, 'Add at least one exercise.')
  .max(LIMITS.routineItems);

export const routine = z.object({
  id,
  title: z.string(),
  /** Null for a curated routine. */
  owner_id: id.nullable(),
  source: z.enum(ROUTINE_SOURCES),
  goal_text: z.string().nullable(),
  created_at: timestamp,
  /** In the order that they are played. */
  items: z.array(routineItem),
});

export const newPersonalRoutine = z.object({
  title: text(TEXT_RULES.title),
  items: routineItems,
  goal_text: text(TEXT_RULES.goalText).nullish(),
});

export const catalogue = z.object({ exercises: z.array(exercise), routines: z.array(routine) });

export type Exercise = z.infer<typeof exercise>;
export type RoutineItem = z.infer<typeof routineItem>;
export type Routine = z.infer<typeof routine>;
export type NewPersonalRoutine = z.infer<typeof newPersonalRoutine>;
export type Catalogue = z.infer<typeof catalogue>;
