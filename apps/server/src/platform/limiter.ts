import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from './database/connection';
import { limits } from './database/schema';
import { ApiError } from './errors';

const DAY_MS = 86_400_000;

export interface Limit {
  name: string;
  max: number;
  /** A rolling window in seconds, or the UTC calendar day. */
  window: number | 'utc-day';
  /** The words of the 429. */
  refusal(wait: { resetsAt: Date; seconds: number }): string;
}

export interface Use {
  /** Gives the use back, as when the work that it paid for failed. */
  refund(): Promise<void>;
}

/** Counts in the database, so a limit holds across devices and server processes. */
export interface Limiter {
  /** Takes one use, or throws a 429 `rate_limited`. Call it outside any transaction. */
  take(limit: Limit, subject: string): Promise<Use>;
  forgetExpired(): Promise<void>;
}

/** When a use made at `time` stops counting. */
function lapseOf({ window }: Limit, time: number): number {
  return window === 'utc-day' ? time - (time % DAY_MS) + DAY_MS : time + window * 1000;
}

export function createLimiter(db: Database, now: () => Date): Limiter {
  return {
    async take(limit, subject) {
      const time = now().getTime();
      const lapse = lapseOf(limit, time);
      const expires_at = new Date(lapse).toISOString();
      const row = and(eq(limits.subject, subject), eq(limits.name, limit.name));
      const counting = sql`array(SELECT lapse FROM unnest(${limits.lapses}) lapse WHERE lapse > ${time})`;

      // One statement, which holds the row's lock while it counts and adds.
      const taken = await db
        .insert(limits)
        .values({ subject, name: limit.name, lapses: [lapse], expires_at })
        .onConflictDoUpdate({
          target: [limits.subject, limits.name],
          set: { lapses: sql`${counting} || ${lapse}::bigint`, expires_at },
          setWhere: sql`cardinality(${counting}) < ${limit.max}`,
        })
        .returning({ name: limits.name });

      if (taken.length === 0) {
        const [held] = await db.select({ lapses: limits.lapses }).from(limits).where(row);
        const resetsAt = new Date(Math.min(lapse, ...(held?.lapses ?? []).filter((other) => other > time)));
        const seconds = Math.ceil((resetsAt.getTime() - time) / 1000);
        throw new ApiError(429, 'rate_limited', limit.refusal({ resetsAt, seconds }), {
          retryAfterSec: seconds,
        });
      }

      const position = sql`array_position(${limits.lapses}, ${lapse}::bigint)`;
      return {
        async refund() {
          await db
            .update(limits)
            .set({ lapses: sql`${limits.lapses}[:${position} - 1] || ${limits.lapses}[${position} + 1:]` })
            .where(and(row, sql`${position} IS NOT NULL`));
        },
      };
    },

    async forgetExpired() {
      await db.delete(limits).where(lt(limits.expires_at, now().toISOString()));
    },
  };
}
