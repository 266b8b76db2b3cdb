import { MILESTONE_TYPES, POST_KINDS } from '@veteran-fitness/core/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { memberId } from './accounts';
import { instant, instantNow, primaryId, searchIndex } from './columns';

const authored = () => ({
  id: primaryId(),
  author_id: memberId().notNull(),
  body: text().notNull(),
  hidden: boolean().notNull().default(false),
  created_at: instantNow(),
});

const authoredIndexes = (
  name: string,
  table: Record<keyof ReturnType<typeof authored>, ExtraConfigColumn>,
) => [
  index().on(table.created_at, table.id),
  index(`${name}_hidden`)
    .on(table.created_at, table.id)
    .where(sql`hidden`),
  index().on(table.author_id),
  searchIndex(table.body),
];

export const posts = pgTable(
  'posts',
  {
    ...authored(),
    kind: text({ enum: POST_KINDS }).notNull().default('text'),
    milestone_type: text({ enum: MILESTONE_TYPES }),
    milestone_value: integer(),
    /** Both counts are kept by triggers through every insert, delete, hide and cascade. Never set them. */
    like_count: integer().notNull().default(0),
    comment_count: integer().notNull().default(0),
    edited_at: instant(),
  },
  (table) => authoredIndexes('posts', table),
);

const postId = () => uuid().references(() => posts.id, { onDelete: 'cascade' });

export const comments = pgTable(
  'comments',
  { ...authored(), post_id: postId().notNull(), edited_at: instant() },
  (table) => [index().on(table.post_id, table.created_at, table.id), ...authoredIndexes('comments', table)],
);

export const likes = pgTable(
  'likes',
  { post_id: postId().notNull(), user_id: memberId().notNull() },
  (table) => [primaryKey({ columns: [table.post_id, table.user_id] }), index().on(table.user_id)],
);

export const chatMessages = pgTable('chat_messages', authored(), (table) =>
  authoredIndexes('chat_messages', table),
);

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    user_id: memberId().notNull(),
    kind: text({ enum: ['reply', 'milestone'] }).notNull(),
    body: text().notNull(),
    post_id: postId(),
    /** The reply that it announces, so that the notice goes with the reply or its author. */
    comment_id: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    created_at: instantNow(),
  },
  (table) => [
    index().on(table.user_id, table.created_at, table.id),
    index().on(table.post_id),
    index().on(table.comment_id),
  ],
);

export const pushTokens = pgTable('push_tokens', {
  user_id: memberId().primaryKey(),
  token: text().notNull(),
  updated_at: instantNow(),
});

export type PostRow = typeof posts.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;
export type ChatMessageRow = typeof chatMessages.$inferSelect;
