import { milestoneLabel } from '@veteran-fitness/core/progress';
import type { Milestone, SavedSession } from '@veteran-fitness/core/schemas/sessions';
import type { Database } from '../../platform/database/connection';
import { milestoneAwards, posts, type ProfileRow } from '../../platform/database/schema';
import { noticeMilestones } from '../notices/notices';

type Awarded = Pick<SavedSession, 'milestones' | 'milestone_posts'>;

/** Awards those that the member has never had, each with a post unless they are suspended. */
export async function awardMilestones(
  tx: Database,
  member: ProfileRow,
  reached: Milestone[],
): Promise<Awarded> {
  if (reached.length === 0) return { milestones: [], milestone_posts: [] };
  const milestones = await tx
    .insert(milestoneAwards)
    .values(reached.map((milestone) => ({ user_id: member.id, ...milestone })))
    .onConflictDoNothing()
    .returning({ type: milestoneAwards.type, value: milestoneAwards.value });
  await noticeMilestones(tx, member.id, milestones);
  if (milestones.length === 0 || member.suspended) return { milestones, milestone_posts: [] };

  const rows = await tx
    .insert(posts)
    .values(
      milestones.map((milestone) => ({
        author_id: member.id,
        kind: 'milestone' as const,
        body: milestoneLabel(milestone),
        milestone_type: milestone.type,
        milestone_value: milestone.value,
      })),
    )
    .returning();
  return {
    milestones,
    milestone_posts: rows.map((row) => ({ ...row, author_name: member.display_name, liked: false })),
  };
}
