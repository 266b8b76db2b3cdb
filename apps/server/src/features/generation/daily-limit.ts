import { countOf } from '@veteran-fitness/core/contract';
import type { Limit, Limiter } from '../../platform/limiter';

export function dailyLimit(name: string, max: number): Limit {
  return {
    name,
    max,
    window: 'utc-day',
    refusal({ seconds }) {
      const minutes = Math.ceil(seconds / 60);
      const wait =
        minutes < 60 ? countOf(minutes, 'minute') : `about ${countOf(Math.round(minutes / 60), 'hour')}`;
      return `You've used today's ${max} ${name}. They reset at midnight UTC, in ${wait}.`;
    },
  };
}

/** The use is taken first, so that requests made at once can't pass the limit, and is given back on a failure. */
export async function spendingOne<Result>(
  limiter: Limiter,
  limit: Limit,
  memberId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const { refund } = await limiter.take(limit, memberId);
  try {
    return await work();
  } catch (error) {
    await refund();
    throw error;
  }
}
