import type { HelpContacts } from '../schemas/coach';

export const US_HELP_CONTACTS: HelpContacts = {
  emergency_number: '911',
  crisis_name: 'Veterans Crisis Line',
  crisis_number: '988',
  crisis_hint: 'then press 1',
  crisis_text_number: '838255',
};

/** "988, then press 1". */
export function crisisCall({ crisis_number, crisis_hint }: HelpContacts): string {
  return crisis_hint ? `${crisis_number}, ${crisis_hint}` : crisis_number;
}
