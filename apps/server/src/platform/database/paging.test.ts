import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { keyset } from './paging';
import { posts } from './schema';

const server = useServer();
const COLUMNS = [posts.created_at, posts.id];

test('pages hold each row once and in order, with tied times and rows added meanwhile', async () => {
  const { id: author_id } = await server.member();
  const written = Array.from({ length: 12 }, (_, n) => ({
    author_id,
    body: `${n}`,
    created_at: `2020-01-01T00:00:00.00${n >> 2}Z`,
  }));
  await server.db.insert(posts).values(written);

  async function readAll(
    limit: number,
    direction: 'asc' | 'desc',
    betweenPages?: () => PromiseLike<unknown>,
  ) {
    const pages: string[][] = [];
    let cursor: string | undefined;
    do {
      const paging = keyset(COLUMNS, { limit, cursor }, direction);
      const page = paging.page(
        await server.db
          .select()
          .from(posts)
          .where(paging.where)
          .orderBy(...paging.orderBy)
          .limit(paging.limit),
      );
      pages.push(page.items.map((post) => post.body));
      cursor = page.next_cursor ?? undefined;
      await betweenPages?.();
    } while (cursor);
    expect(pages).toHaveLength(Math.ceil(written.length / limit));
    return pages.flat();
  }

  const bodies = written.map((post) => post.body);
  for (const limit of [1, 3, 5, 12, 50]) expect(await readAll(limit, 'asc')).toEqual(bodies);
  const addPost = () => server.db.insert(posts).values({ author_id, body: 'newer' });
  expect(await readAll(5, 'desc', addPost)).toEqual(bodies.toReversed());
});

test.each(['nonsense', btoa('2020-01-01T00:00:00Z'), btoa("2020-01-01T00:00:00Z ';--")])(
  'the cursor %s is refused',
  (cursor) => {
    expect(() => keyset(COLUMNS, { limit: 5, cursor })).toThrow('That cursor is not from this list.');
  },
);
