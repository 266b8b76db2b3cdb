import { helpContacts } from '@veteran-fitness/core/schemas/coach';
import type { Feature } from '../../platform/http/feature';

export const help: Feature = async (app, { settings }) => {
  app.get(
    '/help',
    { config: { access: 'signed-in' }, schema: { response: { 200: helpContacts } } },
    async () => settings.HELP_CONTACTS,
  );
};
