import { z } from 'zod';
import { MILESTONE_TYPES, POST_KINDS } from '../contract';
import { id, timestamp } from './common';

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

export type Post = z.infer<typeof post>;
