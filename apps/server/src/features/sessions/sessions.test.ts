import { randomUUID } from 'node:crypto';
import { EMPTY_HISTORY, shiftDate, totalsOn, withSessions } from '@veteran-fitness/core/progress';
import type { Post } from '@veteran-fitness/core/schemas/community';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { milestoneAwards, posts, profiles, routines } from '../../platform/database/schema';
import { bodyOf, onPostgres, type Member } from '../../testing';
import { useServer } from '../../testing/use-server';

const TODAY = '2027-01-06';
// One test makes the database fail on purpose.
const server = useServer({ env: { LOG_LEVEL: 'silent' } });
beforeAll(() => server.setClock?.(`${TODAY}T15:00:00Z`));

function sessionOn(day: number | string, changes = {}) {
  const local_date = typeof day === 'number' ? shiftDate(TODAY, day) : day;
  const started_at = `${local_date}T12:00:00.000Z`;
  return { client_id: randomUUID(), started_at, local_date, minutes: 10, completed: true, ...changes };
}

const save = async (member: Member, session: object) => bodyOf(await member.post('/sessions', session));
const list = async (member: Member, query = '') => bodyOf(await member.get(`/sessions?${query}`)).items;
const progressOf = async (member: Member, today = TODAY) =>
  bodyOf(await member.get(`/progress?today=${today}`));
const postsOf = async ({ id }: Member) =>
  (await server.db.select().from(posts).where(eq(posts.author_id, id))).map((post) => post.body).sort();

describe('saving', () => {
  test('a session is stored as sent, and one that ended early is listed but not counted', async () => {
    const member = await server.member();
    const sent = sessionOn(0, { title: ' Morning stretch ', effort: 3 });
    expect((await save(member, sent)).session).toMatchObject({
      ...sent,
      title: 'Morning stretch',
      user_id: member.id,
    });
    await save(member, sessionOn(-1, { completed: false }));

    expect(await list(member)).toMatchObject([{ completed: true }, { completed: false, effort: null }]);
    expect(await progressOf(member)).toMatchObject({
      current_streak: 1,
      longest_streak: 1,
      total_minutes: 10,
      workout_count: 1,
      week_minutes: 10,
    });
  });

  test('a retry changes nothing, does not bring back a deleted session, and is judged per member', async () => {
    const [member, other] = [await server.member(), await server.member()];
    const sent = sessionOn(0);
    const { session } = await save(member, sent);
    const retry = { ...sent, client_id: sent.client_id.toUpperCase(), minutes: 99 };
    expect(await save(member, retry)).toMatchObject({
      session,
      milestone_posts: [],
      history: { total_minutes: 10, latest_client_ids: [sent.client_id] },
    });
    expect((await save(other, sent)).session.user_id).toBe(other.id);

    expect((await other.delete(`/sessions/${session.id}`)).status).toBe(404);
    expect((await member.delete(`/sessions/${session.id}`)).status).toBe(204);
    expect(await save(member, sent)).toMatchObject({ session: null, history: { workout_count: 0 } });
    expect([(await list(member)).length, (await list(other)).length]).toEqual([0, 1]);
  });

  test("it keeps its routine's title; an unknown id, or another member's routine, is stored as null", async () => {
    const [member, other] = [await server.member(), await server.member()];
    const [routine] = await server.db
      .insert(routines)
      .values({ title: 'My knees', owner_id: member.id, source: 'generated' })
      .returning();
    const routine_id = routine!.id;
    expect((await save(member, sessionOn(0, { routine_id }))).session).toMatchObject({
      routine_id,
      title: 'My knees',
    });
    for (const subject of [{ routine_id }, { exercise_id: randomUUID() }]) {
      const { session } = await save(other, sessionOn(0, subject));
      expect(session).toMatchObject({ routine_id: null, exercise_id: null, title: 'Workout' });
    }

    await server.db.delete(routines).where(eq(routines.id, routine_id));
    expect(await list(member)).toMatchObject([{ routine_id: null, title: 'My knees' }]);
  });

  test.each([
    ['2026-12-18T00:55:00+05:30', '2026-12-18'],
    ['2026-06-03T19:50:00-04:00', '2026-06-03'],
    ['2026-06-03T23:50:00-04:00', '2026-06-03'],
    // A phone whose clock was reset.
    ['1970-01-01T00:05:00Z', '1969-12-31'],
  ])('a start at %s is filed under %s only', async (started_at, date) => {
    const member = await server.member();
    await save(member, sessionOn(date, { started_at, minutes: 25 }));
    expect(await list(member, `from=${date}&to=${date}`)).toHaveLength(1);
    expect((await progressOf(member)).history.days).toEqual([{ date, minutes: 25, streak: 1 }]);
  });

  test.each([
    ['client_id', { client_id: 'abc' }],
    ['exercise_id', { routine_id: randomUUID(), exercise_id: randomUUID() }],
    ['title', { title: 'a\0b' }],
    ['title', { title: 'a'.repeat(101) }],
    ['started_at', { started_at: 'yesterday' }],
    ['started_at', { started_at: '2027-01-08T12:00:00Z', local_date: '2027-01-08' }],
    ['local_date', { started_at: '0000-01-01T00:00:00+01:00' }],
    ['local_date', { started_at: '0000-01-01T00:00:00Z', local_date: '0000-01-01' }],
    ['local_date', { local_date: '2027-02-30' }],
    ['local_date', { local_date: '2027-01-04' }],
    ['minutes', { minutes: 0 }],
    ['minutes', { minutes: 1.5 }],
    ['minutes', { minutes: 2 ** 31 }],
    ['completed', { completed: 'yes' }],
    ['effort', { effort: 6 }],
  ])('a bad %s gets a 400 that names it: %o', async (field, changes) => {
    const member = await server.member();
    const { status, body } = await member.post('/sessions', sessionOn(0, changes));
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});

test('the list pages through a range of dates, newest first', async () => {
  const member = await server.member();
  for (const day of [-4, -3, -2, -2, -1, 0]) await save(member, sessionOn(day));
  const query = '/sessions?from=2027-01-03&to=2027-01-05&limit=2';
  const first = bodyOf(await member.get(query));
  const second = bodyOf(await member.get(`${query}&cursor=${first.next_cursor}`));
  const dates = [...first.items, ...second.items].map((session) => session.local_date.slice(8));
  expect([dates, second.next_cursor]).toEqual([['05', '04', '04', '03'], null]);
  expect((await member.get('/progress?today=soon')).status).toBe(400);
});

test('through uploads in any order and deletes, the stored totals equal a fresh count on any day', async () => {
  const member = await server.member();
  const days = fc.sample(fc.noBias(fc.integer({ min: -90, max: 0 })), { seed: 3, numRuns: 160 });
  const kept = [];
  for (const [index, day] of days.entries()) {
    kept.push((await save(member, sessionOn(day, { minutes: 1 + index, completed: index % 9 > 0 }))).session);
    if (index % 25 === 10) await member.delete(`/sessions/${kept.splice(index % 7, 1)[0].id}`);
    if (index % 3 > 0) continue;
    const today = shiftDate(TODAY, index % 2 === 0 ? 0 : day);
    expect(await progressOf(member, today)).toMatchObject(totalsOn(withSessions(EMPTY_HISTORY, kept), today));
  }
  expect((await progressOf(member)).history.days).toHaveLength(60);
}, 120_000);

describe('milestones', () => {
  test('Acceptance check 6: a third day in a row posts one "3-day streak", and a second session that day none', async () => {
    const member = await server.member({ display_name: 'Pat' });
    for (const day of [-2, -1]) await save(member, sessionOn(day));

    const streak = { kind: 'milestone', body: '3-day streak', milestone_type: 'streak', milestone_value: 3 };
    expect((await save(member, sessionOn(0))).milestone_posts).toMatchObject([
      { ...streak, author_name: 'Pat' },
    ]);
    expect((await save(member, sessionOn(0))).milestone_posts).toEqual([]);
    const feed = bodyOf(await (await server.member()).get('/posts')).items;
    expect(feed.filter(({ author_id }: Post) => author_id === member.id)).toMatchObject([
      streak,
      { body: 'First workout' },
    ]);
  });

  test.each([
    ['2026-10-31T00:10:00-04:00', '2026-11-01T23:50:00-05:00', '2026-11-02T00:10:00-05:00'],
    ['2026-03-07T23:50:00-05:00', '2026-03-08T23:50:00-04:00', '2026-03-09T00:10:00-04:00'],
  ])(
    'three days across a clock change in New York are a streak of 3, with one post (%s)',
    async (...starts) => {
      const member = await server.member();
      for (const started_at of starts) await save(member, sessionOn(started_at.slice(0, 10), { started_at }));
      expect((await progressOf(member, starts[2].slice(0, 10))).current_streak).toBe(3);
      expect(await postsOf(member)).toEqual(['3-day streak', 'First workout']);
    },
  );

  test('every threshold is awarded on the very session that reaches it', async () => {
    const member = await server.member();
    const earned: string[] = [];
    for (let count = 1; count <= 250; count++) {
      const { milestones } = await save(member, sessionOn(Math.min(count, 101) - 120));
      for (const { type, value } of milestones)
        earned.push(value === count ? `${type} ${value}` : 'mistimed');
    }
    expect(earned.join(', ')).toBe(
      'count 1, streak 3, streak 7, count 10, streak 14, count 25, streak 30, count 50, streak 60, streak 100, count 100, count 250',
    );
  }, 120_000);

  test('deleting a session leaves its post, and earning it again posts nothing', async () => {
    const member = await server.member();
    await member.delete(`/sessions/${(await save(member, sessionOn(0))).session.id}`);
    expect((await save(member, sessionOn(0))).milestones).toEqual([]);
    expect(await postsOf(member)).toEqual(['First workout']);
  });

  test('a suspended member earns the award but no post', async () => {
    const member = await server.member();
    await server.db.update(profiles).set({ suspended: true }).where(eq(profiles.id, member.id));
    expect((await save(member, sessionOn(0))).milestones).toEqual([{ type: 'count', value: 1 }]);
    expect(await postsOf(member)).toEqual([]);
  });

  test('if the post cannot be written, neither is the session or the award', async () => {
    const member = await server.member();
    await server.db.execute(`ALTER TABLE posts ADD CONSTRAINT broken CHECK (author_id <> '${member.id}')`);
    const sent = sessionOn(0);
    expect((await member.post('/sessions', sent)).status).toBeGreaterThanOrEqual(500);
    expect(await list(member)).toEqual([]);
    expect(await server.db.$count(milestoneAwards, eq(milestoneAwards.user_id, member.id))).toBe(0);

    await server.db.execute('ALTER TABLE posts DROP CONSTRAINT broken');
    expect((await save(member, sent)).milestone_posts).toHaveLength(1);
  });
});

if (onPostgres) {
  describe('races', () => {
    test('three uploads of one client_id at once make one row and one milestone', async () => {
      const [member, sent] = [await server.member(), sessionOn(0)];
      const replies = await Promise.all([1, 2, 3].map(() => save(member, sent)));
      expect(new Set(replies.map((reply) => reply.session.id)).size).toBe(1);
      expect(replies.flatMap((reply) => reply.milestone_posts)).toHaveLength(1);
      expect((await progressOf(member)).workout_count).toBe(1);
    });

    test('two weeks uploaded at once earn each milestone once, and every minute counts', async () => {
      const member = await server.member();
      await Promise.all(Array.from({ length: 14 }, (_, day) => save(member, sessionOn(-day))));
      expect(await postsOf(member)).toEqual([
        '10 workouts',
        '14-day streak',
        '3-day streak',
        '7-day streak',
        'First workout',
      ]);
      expect(await progressOf(member)).toMatchObject({ current_streak: 14, total_minutes: 140 });
    });

    test('a delete that races retries of its session leaves it deleted', async () => {
      const member = await server.member();
      for (let round = 0; round < 10; round++) {
        const sent = sessionOn(0);
        const { session } = await save(member, sent);
        await Promise.all([save(member, sent), member.delete(`/sessions/${session.id}`), save(member, sent)]);
      }
      expect([await list(member), (await progressOf(member)).workout_count]).toEqual([[], 0]);
    });

    test('uploads that race the deletion of their account leave nothing behind, and no server error', async () => {
      const member = await server.member();
      const upload = (day: number) => member.post('/sessions', sessionOn(-day));
      const replies = await Promise.all([
        upload(0),
        upload(1),
        member.delete('/profile'),
        upload(2),
        upload(3),
      ]);
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await postsOf(member)).toEqual([]);
    });
  });
}
