import { randomInt } from 'node:crypto';
import type { Role, Situation } from '@veteran-fitness/core/contract';
import type { ProfileChanges } from '@veteran-fitness/core/schemas/account';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { profiles, type ProfileRow } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import { ensureAccount } from '../auth/accounts';

const STAFF_SITUATION: Situation = {
  equipment: ['bodyweight'],
  session_minutes: 10,
  location: 'home',
  goals: ['general_fitness'],
};

// Never taken from the address, which other members must not learn.
const defaultName = (): string => `Member ${randomInt(1000, 10_000)}`;

export async function createProfile(
  db: Database,
  id: string,
  fields: ProfileChanges & Situation,
): Promise<ProfileRow> {
  const [created] = await db
    .insert(profiles)
    .values({ id, display_name: defaultName(), ...fields })
    // A double tap on Save sends it twice.
    .onConflictDoUpdate({ target: profiles.id, set: fields })
    .returning();
  return created!;
}

export async function changeProfile(db: Database, id: string, changes: ProfileChanges): Promise<ProfileRow> {
  const [changed] = await db
    .update(profiles)
    .set({ id, ...changes })
    .where(eq(profiles.id, id))
    .returning();
  if (!changed) throw notFound('profile');
  return changed;
}

/** Gives the address a role, with an account and a profile if it has none. */
export async function setRole(db: Database, email: string, role: Role): Promise<void> {
  const id = await ensureAccount(db, email);
  await db
    .insert(profiles)
    .values({ id, role, display_name: defaultName(), ...STAFF_SITUATION })
    .onConflictDoUpdate({ target: profiles.id, set: { role } });
}
