import { z } from 'zod';
import { MILESTONE_TYPES, POST_KINDS, REPORT_STATUSES, REPORT_TARGETS, TEXT_RULES } from '../contract';
import { id, pageQuery, text, timestamp } from './common';

/** What posts, comments and chat messages share. */
export const authored = z.object({
  id,
  author_id: id,
  author_name: z.string(),
  body: z.string(),
  hidden: z.boolean(),
  created_at: timestamp,
});

export const post = authored.extend({
  kind: z.enum(POST_KINDS),
  milestone_type: z.enum(MILESTONE_TYPES).nullable(),
  milestone_value: z.int().nullable(),
  like_count: z.int(),
  comment_count: z.int(),
  /** Whether the caller likes it. */
  liked: z.boolean(),
  edited_at: timestamp.nullable(),
});

export const comment = authored.extend({ post_id: id, edited_at: timestamp.nullable() });
export const likeState = post.pick({ like_count: true, liked: true });

/** A sender who chooses the id can send again after a lost reply, and no second copy is made. */
const chosenId = { id: id.optional() };

export const postText = z.object({ body: text(TEXT_RULES.post) });
export const commentText = z.object({ body: text(TEXT_RULES.comment) });
export const newPost = postText.extend(chosenId);
export const newComment = commentText.extend(chosenId);

export const chatQuery = pageQuery.extend({ before: id.optional() });

export const clientFrame = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('message'), body: text(TEXT_RULES.chatMessage), ...chosenId }),
    z.object({ type: z.literal('ping') }),
  ],
  'A frame must be a JSON object whose type is "message" or "ping".',
);

export const newReport = z.object({
  target_type: z.enum(REPORT_TARGETS),
  target_id: id,
  reason: text(TEXT_RULES.reportReason),
});

export const report = newReport.extend({
  id,
  reporter_id: id,
  status: z.enum(REPORT_STATUSES),
  created_at: timestamp,
});

export const notice = z.object({
  id,
  kind: z.enum(['reply', 'milestone']),
  body: z.string(),
  post_id: id.nullable(),
  created_at: timestamp,
});

export const pushToken = z.object({ token: text({ label: 'Token', min: 1, max: 4096 }) });

export type Authored = z.infer<typeof authored>;
export type Post = z.infer<typeof post>;
export type Comment = z.infer<typeof comment>;
export type ChatMessage = Authored;
export type LikeState = z.infer<typeof likeState>;
export type Draft = z.infer<typeof newPost>;
export type NewReport = z.infer<typeof newReport>;
export type Report = z.infer<typeof report>;
export type Notice = z.infer<typeof notice>;

export type ClientFrame = z.infer<typeof clientFrame>;
/** What the whole room is told. */
export type RoomEvent = { type: 'message'; message: ChatMessage } | { type: 'hidden'; id: string };
export type ServerFrame = RoomEvent | { type: 'error'; code: string; message: string } | { type: 'pong' };
