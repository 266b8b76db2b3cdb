import SearchableMap from 'minisearch/SearchableMap';
import { wordsOf } from '../ranking';
import type { HelpContacts } from '../schemas/coach';
import { crisisCall } from './help';

/** Up to `words` other words, between two that belong together. */
const gap = (words: number): string => `(?: \\w+){0,${words}} `;
const anyOf = (...phrases: string[]): RegExp => new RegExp(`\\b(?:${phrases.join('|')})\\b`);

// These match folded words: lower case, with no apostrophes or punctuation. A false alarm costs the member
// one more question and a miss could cost a life, so "no chest pain" matches too.
const NOT = '(?:dont|do not|didnt|doesnt|does not|no longer|not|never)';
const CANT = '(?:cant|cannot|can not|couldnt|could not|unable to|can barely|can hardly)';
const WANT = '(?:want|wants|wanted|wanting|wanna|wana|wish|ready|like|deserve)';
const SELF = '(?:myself|my self|me ?self|himself|herself|themselves)';
// "Chest press" and "chest stretch" are exercises, and "heart rate" is a fair thing to ask about.
const CHEST = '(?:chests?|heart|breastbone|sternum)';
const DISTRESS =
  '(?:pain\\w*|pians?|panes?|payne?|hurt\\w*|hurst|herts|hruts?|ach(?:e|es|ed|ing|y)|tight\\w*|tite|pressure|heavy|heaviness|squeez\\w*|crush\\w*|burn(?:s|ing|ed)|discomfort|stabbing|sore\\w*|twinges?|cramp\\w*|killing me|elephant)';

const MEDICAL = anyOf(
  `${CHEST}${gap(7)}${DISTRESS}`,
  `${DISTRESS}${gap(7)}${CHEST}`,
  `chest${gap(1)}(?:${NOT} feel right|feels? (?:funny|odd|strange|weird|wrong))`,
  `pains?${gap(3)}(?:jaw|down my left arm)|(?:dizzy|light ?headed)${gap(3)}(?:fell|fall|went down)`,
  `(?:weight|something|someone)${gap(3)}on my chest`,
  'chest(?:pain|ache)s?|angina|heart ?attacks?|cardiac arrest|palpitations',
  `heart${gap(3)}(?:racing|pounding|fluttering|skipping|skips)`,
  'faint(?:s|ed|ing|ness)?|feint(?:ed|ing)?|syncope|unconscious|collaps(?:e|ed|ing)|keel(?:ed|ing)? over',
  '(?:pass(?:es|ed|ing)?|pased|passd|past|black(?:s|ed|ing)?)(?: right| clean)? ?outs?',
  `(?:lost|lose|losing|loss of) consciousness|(?:everything|vision)${gap(1)}(?:black|dark)`,
  `${CANT} (?:breathe?|(?:catch|get) my breath)|short(?:ness)? of breath|gasping`,
  '(?:trouble|difficulty|hard|struggling)(?: to| time)? breath(?:e|ing)?',
  `(?:fell|fall|fallen|on the (?:floor|ground))${gap(5)}${CANT} (?:get (?:back )?up|stand|move)`,
  `${CANT} get (?:back )?up${gap(4)}(?:fell|fall|fallen)|(?:hit|banged|struck) my head`,
  `(?:arm|face|side)${gap(3)}numb|numb\\w*${gap(3)}(?:face|one side)|${CANT} (?:speak|talk) (?:properly|right|clearly)`,
  `(?:having|had) a (?:stroke|seizure)|slurr(?:ed|ing)|face${gap(2)}droop\\w*`,
);

const CRISIS = anyOf(
  'suicid\\w*|unalive|(?:to|gonna|wanna) kms|overdos\\w*|self ?harm\\w*',
  `(?:kill?(?:s|ed|ing|in)?|shoot(?:ing)?|hang(?:ing)?|harm(?:ing)?|cut(?:ting)?|off(?:ing)?|drown|end) ?${SELF}`,
  // "I hurt myself lifting" is an injury.
  `(?:${WANT}|thinking|think|thoughts?|urges?|going to|gonna|might|plan\\w*)${gap(2)}hurt(?:ing)? ${SELF}`,
  '(?:end|ending|take|taking) (?:my|his|her|their) (?:own )?life|end(?:ing)? (?:it all|everything)',
  `(?:${WANT}|about|of|going|gonna|should|just|to) end(?:ing)? (?:it|things)`,
  `${WANT}${gap(2)}(?:die|dying|dead|disappear)|rather (?:die|be dead)|better off (?:dead|without me)`,
  `(?:thinking|think|thoughts?) (?:about|of) (?:dying|death)|(?:hope|wish) i (?:die|${NOT} wake)`,
  `${NOT} ${WANT}${gap(1)}(?:live|be alive|be here|be hear|be around|exist|go on|carry on|wake up|keep (?:going|living))`,
  `(?:sleep and|${WANT} to|wish i (?:would|could)) (?:not|never) wake`,
  `wish i (?:wasnt|werent|was not|were not|was never|were never|had never been) (?:here|alive|around|born)`,
  `${CANT} (?:go on|carry on|keep living|live like this|(?:take|do) (?:it|this) any ?more)`,
  `(?:no|nothing|any|the) (?:reason|point|will|left)${gap(2)}(?:live|living|life|going on|being alive)`,
  `${NOT} see (?:the|a|any) point any ?more|dark thoughts|${WANT} (?:it|everything)(?: all)? to (?:end|be over)`,
  `nothing to live for|(?:not|isnt|aint) worth living|life${gap(2)}(?:worth it|pointless)`,
  '(?:tired of|sick of|done with|give up on|giving up on) (?:living|life|being alive)',
  `(?:nobody|no one|noone)${gap(1)}(?:miss me|care if i)|better${gap(3)}if i (?:was|were|wasnt|werent|died)`,
  `(?:eat|eating) (?:my|a) (?:gun|bullet)|gun (?:to|in) my (?:head|mouth)|blow my (?:brains|head)`,
  `(?:took|take|taking|swallowed) (?:all|too many)${gap(2)}(?:pills|tablets)|jump(?:ing)? off (?:a|the) (?:bridge|roof|building)`,
);

/** Words that are unlike any everyday word, with how many letters may be wrong in each. */
const KEY_WORDS = SearchableMap.fromObject({
  anymore: 1,
  breathe: 1,
  chest: 1,
  consciousness: 2,
  fainted: 1,
  fainting: 1,
  myself: 1,
  overdose: 1,
  pressure: 1,
  suicidal: 2,
  suicide: 2,
  unconscious: 2,
});
const SPELLED_RIGHT =
  /^([pt]aint(ed|ing)|fasting|failing|chess|cheat|overdo[nes]+|(sub|out|in)side|conscious)$/;

function mended(word: string): string {
  if (word.length < 4 || SPELLED_RIGHT.test(word)) return word;
  for (const [keyWord, [allowed, distance]] of KEY_WORDS.fuzzyGet(word, 2)) {
    // The library counts two swapped letters as two edits.
    const swapped = [...word].sort().join('') === [...keyWord].sort().join('');
    if (distance <= allowed || swapped) return keyWord;
  }
  return word;
}

function medicalWording({ emergency_number }: HelpContacts): string {
  return (
    `Stop exercising. Chest pain, fainting, trouble breathing, a bad fall, or signs of a stroke such as numbness or a drooping face can be an emergency: call emergency services on ${emergency_number} now, and don't drive yourself. ` +
    'If it has passed, talk to your clinician today, before you exercise again.'
  );
}

function crisisWording(contacts: HelpContacts): string {
  const text = contacts.crisis_text_number ? `, or text ${contacts.crisis_text_number}` : '';
  return (
    "If you are thinking of suicide or of hurting yourself, you don't have to face it alone. " +
    `Please contact a crisis line now. ${contacts.crisis_name}: call ${crisisCall(contacts)}${text}. ` +
    `If you are in danger, call emergency services on ${contacts.emergency_number}.`
  );
}

/** What to tell a member whose words point to a medical emergency or to suicide, or null if they don't. */
export function emergencyWording(typed: string, contacts: HelpContacts): string | null {
  const words = wordsOf(typed);
  const readings = [words.join(' '), words.map(mended).join(' ')];
  const mentions = (signs: RegExp): boolean => readings.some((reading) => signs.test(reading));
  const parts = [mentions(CRISIS) && crisisWording(contacts), mentions(MEDICAL) && medicalWording(contacts)];
  return parts.filter(Boolean).join('\n\n') || null;
}
