import { z } from 'zod';
import { GEAR, LIMITS, LOCATIONS, REPORT_TARGETS, ROLES, TEXT_RULES, VIDEO_KINDS } from '../contract';
import { exercise, routine, routineItems } from './catalogue';
import { choices, id, pageQuery, text, timestamp } from './common';
import { authored } from './community';

const optionalNote = text(TEXT_RULES.exerciseNote)
  .nullable()
  .overwrite((note) => note || null);
const mediaKey = z.string().max(100);

const exerciseFields = exercise.omit({ id: true }).extend({
  title: text(TEXT_RULES.title),
  aliases: z.array(text(TEXT_RULES.alias)).max(LIMITS.aliases),
  duration_sec: z.int().min(1).max(LIMITS.exerciseSec),
  equipment: choices(GEAR),
  locations: choices(LOCATIONS),
  instructions: text(TEXT_RULES.instructions),
  easier_way: optionalNote,
  caution: optionalNote,
  video_key: mediaKey.nullable(),
  thumbnail_key: mediaKey.nullable(),
});

export const exerciseChanges = exerciseFields.partial();
export const newExercise = exerciseChanges.extend(
  exerciseFields.pick({ title: true, category: true, difficulty: true, duration_sec: true, locations: true })
    .shape,
);

const chosenIds = z
  .array(id)
  .min(1)
  .max(LIMITS.bulkChanges, `Choose at most ${LIMITS.bulkChanges} at a time.`);
export const exerciseFlagChanges = exerciseChanges
  .pick({ vetted: true, published: true })
  .extend({ ids: chosenIds });

export const staffRoutine = routine.extend({ published: z.boolean() });
export const newRoutine = z.object({
  title: text(TEXT_RULES.title),
  items: routineItems,
  published: z.boolean().optional(),
});
export const routineChanges = newRoutine.partial();
export const routineFlagChanges = z.object({ ids: chosenIds, published: z.boolean() });

/** Every exercise and curated routine, whether or not members can see it. */
export const staffCatalogue = z.object({ exercises: z.array(exercise), routines: z.array(staffRoutine) });

const clip = z.object({ video_key: z.string(), video_url: z.string(), thumbnail_url: z.string().nullable() });
export const exerciseClips = z.object({
  live: clip.nullable(),
  /** An upload that members won't see until it is confirmed. */
  pending: clip.nullable(),
  /** Why this server can't take uploads, if it can't. */
  upload_problem: z.string().nullable(),
});
export const clipConfirmation = z.object({
  video_key: mediaKey,
  video_kind: z.enum(VIDEO_KINDS).default('filmed'),
});

const searchQuery = pageQuery.extend({ q: text(TEXT_RULES.search).optional() });
export const contentQuery = searchQuery.extend({
  hidden: z.stringbool().optional(),
  author_id: id.optional(),
});
export const memberQuery = searchQuery.extend({ suspended: z.stringbool().optional() });
export const hiddenChange = z.object({ hidden: z.boolean() });
export const suspendedChange = z.object({ suspended: z.boolean() });

export const staffMember = z.object({
  id,
  display_name: z.string(),
  role: z.enum(ROLES),
  suspended: z.boolean(),
  created_at: timestamp,
});

/** The open reports about one post, comment or message, whose id it shares. */
export const reportGroup = z.object({
  id,
  target_type: z.enum(REPORT_TARGETS),
  author: staffMember,
  /** Null once its author has deleted it. */
  target: authored.pick({ body: true, hidden: true }).nullable(),
  /** Oldest first. */
  reports: z.array(
    z.object({
      id,
      reporter_name: z.string(),
      reason: z.string(),
      target_body: z.string(),
      created_at: timestamp,
    }),
  ),
});

export const reportDecision = z.object({
  /** `suspend` hides the target too. */
  decision: z.enum(['hide', 'dismiss', 'suspend']),
  /** The time of the newest report that the moderator read. A dismissal leaves later ones open. */
  read_until: timestamp.optional(),
});

export const staffAction = z.object({
  id,
  action: z.enum(['hide', 'unhide', 'dismiss', 'suspend', 'restore']),
  target_type: z.enum([...REPORT_TARGETS, 'member']),
  target_id: id,
  /** Null once the moderator has deleted their account. */
  staff_email: z.string().nullable(),
  member_name: z.string().nullable(),
  created_at: timestamp,
});

export type ExerciseChanges = z.infer<typeof exerciseChanges>;
export type NewExercise = z.infer<typeof newExercise>;
export type StaffRoutine = z.infer<typeof staffRoutine>;
export type NewRoutine = z.infer<typeof newRoutine>;
export type RoutineChanges = z.infer<typeof routineChanges>;
export type StaffCatalogue = z.infer<typeof staffCatalogue>;
export type Clip = z.infer<typeof clip>;
export type ExerciseClips = z.infer<typeof exerciseClips>;
export type ClipConfirmation = z.infer<typeof clipConfirmation>;
export type ContentQuery = z.infer<typeof contentQuery>;
export type MemberQuery = z.infer<typeof memberQuery>;
export type StaffMember = z.infer<typeof staffMember>;
export type ReportGroup = z.infer<typeof reportGroup>;
export type ReportDecision = z.infer<typeof reportDecision>;
export type StaffAction = z.infer<typeof staffAction>;
