import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../testing/use-server';
import { limits } from './database/schema';
import { createLimiter, type Limit, type Use } from './limiter';

const server = useServer();

let time = 0;
const limiter = () => createLimiter(server.db, () => new Date(time));
const refusal: Limit['refusal'] = ({ resetsAt }) => resetsAt.toISOString();
const ROLLING: Limit = { name: 'rolling', max: 3, window: 10, refusal };
const DAILY: Limit = { name: 'daily', max: 2, window: 'utc-day', refusal };

test('a rolling limit agrees with a plain list of uses, through waits and refunds', async () => {
  const step = fc.record({ waitMs: fc.constantFrom(0, 0, 1, 2500, 9999, 10_000), refund: fc.boolean() });
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
    const subject = randomUUID();
    let held: { at: number; use: Use }[] = [];
    for (const { waitMs, refund } of steps) {
      time += waitMs;
      held = held.filter(({ at }) => time - at < 10_000);
      const taking = limiter().take(ROLLING, subject);
      if (held.length < ROLLING.max) held.push({ at: time, use: await taking });
      else {
        await expect(taking).rejects.toMatchObject({
          status: 429,
          message: new Date(held[0].at + 10_000).toISOString(),
        });
        if (refund) await held.splice(1, 1)[0].use.refund();
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('a daily limit resets at midnight UTC, and a late refund gives nothing to the next day', async () => {
  const take = () => limiter().take(DAILY, 'pat');
  time = Date.parse('2027-03-01T23:59:00Z');
  const [yesterdays] = [await take(), await take()];
  await expect(take()).rejects.toMatchObject({
    message: '2027-03-02T00:00:00.000Z',
    details: { retryAfterSec: 60 },
  });
  await limiter().take(DAILY, 'sam');

  time += 60_000;
  await take();
  await take();
  await yesterdays.refund();
  await expect(take()).rejects.toMatchObject({ status: 429 });
});

test('uses that race never pass the limit', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 30 }, () => limiter().take(ROLLING, 'racer')),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(ROLLING.max);
});

test('only expired counts are forgotten', async () => {
  time += 2 * 86_400_000;
  await limiter().take(ROLLING, 'recent');
  await limiter().forgetExpired();
  expect(await server.db.select({ subject: limits.subject }).from(limits)).toEqual([{ subject: 'recent' }]);
});
