export { crisisCall, US_HELP_CONTACTS } from './help';
