import { z } from 'zod';
import { TEXT_RULES } from '../contract';
import { situation } from './account';
import { routineItem } from './catalogue';
import { id, text, timestamp } from './common';

const phoneNumber = z.string().regex(/^\+?\d[\d ()-]{1,24}$/);

export const helpContacts = z.strictObject({
  emergency_number: phoneNumber,
  crisis_name: text(TEXT_RULES.title),
  crisis_number: phoneNumber,
  /** What to do once connected, such as "then press 1". */
  crisis_hint: text(TEXT_RULES.title).optional(),
  crisis_text_number: phoneNumber.optional(),
});

/** Whether a language model wrote an answer, or the server put it together from the ranked library. */
const answerSource = z.enum(['model', 'library']);

/** Each part of the situation that is sent takes the place of the profile's. */
export const generateRequest = situation.partial().extend({ goal_text: text(TEXT_RULES.goalText).nullish() });

export const workoutOption = z.object({ title: z.string(), items: z.array(routineItem), total_sec: z.int() });

export const generateReply = z.object({
  options: z.array(workoutOption),
  source: answerSource,
  /** What became of the typed goal, in words fit to show. Null with a model, or with no goal. */
  goal_note: z.string().nullable(),
});

/** As in `generateRequest`, today's situation may take the place of the profile's. */
export const coachQuestion = situation.partial().extend({ message: text(TEXT_RULES.coachQuestion) });

export const coachMessage = z.object({
  id,
  role: z.enum(['user', 'assistant']),
  body: z.string(),
  /** Null for the member's own message. A `safety` reply holds the emergency wording. */
  source: z.enum([...answerSource.options, 'safety']).nullable(),
  /** The library exercises that a reply points to. */
  exercise_ids: z.array(id),
  created_at: timestamp,
});

export const coachReply = z.object({
  reply: z.string(),
  /** The reply and the question, newest first, as the history now holds them. */
  messages: z.array(coachMessage),
});

export type HelpContacts = z.infer<typeof helpContacts>;
export type GenerateRequest = z.infer<typeof generateRequest>;
export type WorkoutOption = z.infer<typeof workoutOption>;
export type GenerateReply = z.infer<typeof generateReply>;
export type CoachQuestion = z.infer<typeof coachQuestion>;
export type CoachMessage = z.infer<typeof coachMessage>;
export type CoachReply = z.infer<typeof coachReply>;
