import { GEAR, LOCATION_LABELS, SESSION_LENGTHS, type Gear, type Situation } from '../contract';
import { equipmentSummary, gearPhrase } from './words';

/** What is different on one day. The profile is untouched. Dates are the device's, like "2027-01-31". */
export interface TodayOverride {
  date: string;
  changes: Partial<Situation>;
}

export interface QuickChange {
  label: string;
  changes: Partial<Situation>;
}

const FIELDS = ['equipment', 'session_minutes', 'location', 'goals'] as const;

function isSame(a: Situation[keyof Situation], b: Situation[keyof Situation]): boolean {
  const asText = (value: typeof a): string => [value].flat().sort().join();
  return asText(a) === asText(b);
}

/**
 * What differs from the profile today, or null when nothing does or the override has lapsed. It says whether
 * to show that a change is on, and it is what `PUT /profile` takes to make the change the default.
 */
export function changesInForce(
  profile: Situation,
  override: TodayOverride | null,
  today: string,
): Partial<Situation> | null {
  if (override?.date !== today) return null;
  const differing = FIELDS.flatMap((field) => {
    const value = override.changes[field];
    return value === undefined || isSame(value, profile[field]) ? [] : [[field, value] as const];
  });
  return differing.length > 0 ? Object.fromEntries(differing) : null;
}

/** The situation to rank for. */
export function situationInForce(
  profile: Situation,
  override: TodayOverride | null,
  today: string,
): Situation {
  const { equipment, session_minutes, location, goals } = profile;
  return { equipment, session_minutes, location, goals, ...changesInForce(profile, override, today) };
}

/** The override to store after a change, or null once everything is back as in the profile. */
export function changeToday(
  profile: Situation,
  override: TodayOverride | null,
  today: string,
  changes: Partial<Situation>,
): TodayOverride | null {
  const merged = { ...changesInForce(profile, override, today), ...changes };
  if (merged.equipment?.length === 0) merged.equipment = ['bodyweight'];
  const remaining = changesInForce(profile, { date: today, changes: merged }, today);
  return remaining && { date: today, changes: remaining };
}

function gearOf({ equipment }: Situation): Gear[] {
  return equipment.includes('full_gym') ? ['full_gym'] : GEAR.filter((gear) => equipment.includes(gear));
}

/** The commonest changes that would make a difference now, for one tap each. */
export function quickChanges(situation: Situation): QuickChange[] {
  const [shortest] = SESSION_LENGTHS;
  const gear = gearOf(situation);
  const offers: (QuickChange | false)[] = [
    situation.session_minutes !== shortest && {
      label: `Only ${shortest} min`,
      changes: { session_minutes: shortest },
    },
    situation.location !== 'chair' && { label: LOCATION_LABELS.chair, changes: { location: 'chair' } },
    gear.length > 0 && {
      label: gear.length === 1 && gear[0] === 'bands' ? 'No bands' : 'No equipment',
      changes: { equipment: ['bodyweight'] },
    },
  ];
  return offers.filter((offer) => offer !== false);
}

/** What the lists are ranked for: `parts` for the line ("10 min", "In a chair", "No equipment"), `sentence` to be read aloud. */
export function rankedFor(situation: Situation): { parts: [string, string, string]; sentence: string } {
  const { session_minutes, location } = situation;
  const gear = gearOf(situation);
  const place = LOCATION_LABELS[location];
  return {
    parts: [`${session_minutes} min`, place, equipmentSummary(gear)],
    sentence: `Ranked for ${session_minutes} minutes, ${place.toLowerCase()}, with ${gearPhrase(gear) || 'no equipment'}.`,
  };
}
