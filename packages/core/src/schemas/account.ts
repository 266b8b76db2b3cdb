import { z } from 'zod';
import {
  cleanCode,
  cleanEmail,
  codeProblem,
  emailProblem,
  EQUIPMENT,
  GOALS,
  LOCATIONS,
  ROLES,
  SESSION_LENGTHS,
  SITUATION_PROMPTS,
  TEXT_RULES,
} from '../contract';
import { checkedString, choices, id, text, timestamp } from './common';

export const email = checkedString('E-mail address', emailProblem, cleanEmail);
export const codeRequest = z.object({ email });
export const verifyRequest = z.object({ email, code: checkedString('Code', codeProblem, cleanCode) });
export const passwordSignIn = z.object({ email, password: text(TEXT_RULES.passwordAttempt) });
export const newPassword = z.object({ password: text(TEXT_RULES.password) });

export const signInReply = z.object({
  access_token: z.string(),
  profile_exists: z.boolean(),
  /** Names the phone's cache and queue. It is also the profile's id. */
  user_id: id,
});

export const situation = z.object({
  equipment: choices(EQUIPMENT).min(1, SITUATION_PROMPTS.equipment),
  session_minutes: z.literal(SESSION_LENGTHS),
  location: z.enum(LOCATIONS),
  goals: choices(GOALS).min(1, SITUATION_PROMPTS.goals),
});

/** Creating a profile needs the whole situation; after that, any fields may be sent. */
export const profileChanges = situation
  .extend({
    display_name: text(TEXT_RULES.displayName),
    branch: text(TEXT_RULES.branch).nullable(),
    notify_milestones: z.boolean(),
    notify_replies: z.boolean(),
  })
  .partial();

export const profile = situation.extend({
  id,
  email: z.string(),
  has_password: z.boolean(),
  display_name: z.string(),
  branch: z.string().nullable(),
  role: z.enum(ROLES),
  notify_milestones: z.boolean(),
  notify_replies: z.boolean(),
  suspended: z.boolean(),
  created_at: timestamp,
});

export type SignInReply = z.infer<typeof signInReply>;
export type ProfileChanges = z.infer<typeof profileChanges>;
export type Profile = z.infer<typeof profile>;
