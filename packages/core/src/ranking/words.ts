import { countOf, EQUIPMENT_LABELS, GEAR, joinWithAnd, type Gear, type Location } from '../contract';
import type { ResolvedItems } from './resolve';

export const PLACE_WORDS: Record<Location, { met: string; unmet: string; where: string }> = {
  chair: { met: 'Seated', unmet: 'Not seated', where: 'seated' },
  home: { met: 'At home', unmet: 'Not for home', where: 'at home' },
  outdoors: { met: 'Outdoors', unmet: 'Not for outdoors', where: 'outdoors' },
  gym: { met: 'At the gym', unmet: 'Not for the gym', where: 'at the gym' },
};

const GEAR_ARTICLES: Record<Gear, string> = { bands: '', dumbbells: '', pull_up_bar: 'a ', full_gym: 'a ' };

// The order in which a curator ticked the boxes means nothing.
const inOrder = (gear: readonly Gear[]): Gear[] => GEAR.filter((item) => gear.includes(item));

function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "resistance bands, pull-up bar", for a label. */
export function gearList(gear: readonly Gear[]): string {
  return inOrder(gear)
    .map((item) => EQUIPMENT_LABELS[item].toLowerCase())
    .join(', ');
}

/** "resistance bands and a pull-up bar", for a sentence. */
export function gearPhrase(gear: readonly Gear[]): string {
  return joinWithAnd(inOrder(gear).map((item) => GEAR_ARTICLES[item] + gearList([item])));
}

/** "No equipment" or "Resistance bands, dumbbells". */
export function equipmentSummary(gear: readonly Gear[]): string {
  return gear.length === 0 ? 'No equipment' : capitalise(gearList(gear));
}

/** What to tell the owner of a routine that has lost items, or null if it is whole. */
export function droppedNotice({ dropped, steps }: ResolvedItems): string | null {
  if (dropped === 0) return null;
  if (steps.length === 0) return 'None of its exercises is in the library any more.';
  const verb = dropped === 1 ? 'is' : 'are';
  return `${countOf(dropped, 'exercise')} ${verb} no longer in the library, and ${verb} left out.`;
}
