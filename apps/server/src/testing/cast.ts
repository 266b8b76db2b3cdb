import { randomBytes, randomUUID } from 'node:crypto';
import { sha256 } from '../platform/callers';
import type { Database } from '../platform/database/connection';
import { accounts, profiles, tokens, type ProfileRow } from '../platform/database/schema';
import { bodyOf, createClient, DEFAULT_SITUATION, newEmail, type Member } from './client';

/** A signed-in member written straight to the database, in either mode. A null profile is one before onboarding. */
export async function insertMember(
  { db, url }: { db: Database; url: string },
  profile: Partial<ProfileRow> | null = {},
): Promise<Member> {
  const [id, email, token] = [randomUUID(), newEmail(), randomBytes(32).toString('hex')];
  await db.insert(accounts).values({ id, email });
  await db.insert(tokens).values({ user_id: id, hash: sha256(token) });
  if (profile)
    await db.insert(profiles).values({ id, display_name: 'Pat', ...DEFAULT_SITUATION, ...profile });
  return { ...createClient(url, token), id, email, token };
}

export function newSession(daysAgo = 0) {
  const started_at = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  return {
    client_id: randomUUID(),
    started_at,
    local_date: started_at.slice(0, 10),
    minutes: 10,
    completed: true,
  };
}

export async function idOfNew(member: Member, path: string, body: object): Promise<string> {
  return bodyOf(await member.post(path, body)).id;
}
