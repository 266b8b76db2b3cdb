/** What an exercise can need, in alphabetical order. One that needs nothing has an empty list. */
export const GEAR = ['bands', 'dumbbells', 'full_gym', 'pull_up_bar'] as const;
/** What a member can say they have, or filter by. */
export const EQUIPMENT = ['bodyweight', 'bands', 'dumbbells', 'pull_up_bar', 'full_gym'] as const;
export const LOCATIONS = ['home', 'chair', 'outdoors', 'gym'] as const;
export const GOALS = ['mobility', 'balance', 'strength', 'general_fitness'] as const;
export const CATEGORIES = ['chair', 'mobility', 'balance', 'strength'] as const;
/** From easiest to hardest. */
export const DIFFICULTIES = ['gentle', 'moderate', 'challenging'] as const;
export const SESSION_LENGTHS = [5, 10, 15, 20, 30, 45] as const;
export const ROLES = ['member', 'curator', 'moderator'] as const;
export const VIDEO_KINDS = ['filmed', 'animated'] as const;
export const ROUTINE_SOURCES = ['curated', 'generated'] as const;
export const MILESTONE_TYPES = ['streak', 'count'] as const;
export const POST_KINDS = ['text', 'milestone'] as const;
export const REPORT_TARGETS = ['post', 'comment', 'message'] as const;
export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

export type Gear = (typeof GEAR)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Location = (typeof LOCATIONS)[number];
export type Goal = (typeof GOALS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type SessionLength = (typeof SESSION_LENGTHS)[number];
export type Role = (typeof ROLES)[number];
export type VideoKind = (typeof VIDEO_KINDS)[number];
export type MilestoneType = (typeof MILESTONE_TYPES)[number];
export type ReportTarget = (typeof REPORT_TARGETS)[number];

/** Everything about a member that the ranking looks at. */
export interface Situation {
  equipment: Equipment[];
  session_minutes: SessionLength;
  location: Location;
  goals: Goal[];
}
