import { defaultI18nProvider, type I18nProvider } from 'react-admin';

/** In place of react-admin's own, such as "Element created". */
const WORDS: Record<string, string> = {
  'ra.notification.created': 'Saved as a draft.',
  'ra.notification.deleted': 'Deleted.',
  'ra.message.invalid_form': 'Not saved. Check the marked fields.',
  'ra.message.unsaved_changes': 'Leave without saving? Your changes will be lost.',
};

export const wording: I18nProvider = {
  ...defaultI18nProvider,
  translate: (key, options) => WORDS[key] ?? defaultI18nProvider.translate(key, options),
};
