import type { StaffAction } from '@veteran-fitness/core/schemas/staff';

export const TARGET_NAMES: Record<StaffAction['target_type'], string> = {
  post: 'Post',
  comment: 'Comment',
  message: 'Chat message',
  member: 'Member',
};

const TIME = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const timeLabel = (timestamp: string): string => TIME.format(new Date(timestamp));

/** Members' words keep their line breaks, and never widen the page. */
export const AS_WRITTEN = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } as const;
