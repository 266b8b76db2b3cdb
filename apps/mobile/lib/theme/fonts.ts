import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';

export const FONT_FILES = { AtkinsonHyperlegible_400Regular, AtkinsonHyperlegible_700Bold };

export const FONTS = {
  regular: 'AtkinsonHyperlegible_400Regular',
  strong: 'AtkinsonHyperlegible_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;
