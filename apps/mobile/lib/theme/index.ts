import { PALETTE, type Colors } from '@veteran-fitness/core/palette';
import { clsx, type ClassValue } from 'clsx';
import { useColorScheme } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** The palette as values, for what cannot take a class name: icons, charts, the calendar. */
export function useColors(): Colors {
  return PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Joins class names; a later one wins over an earlier one that sets the same thing. */
export function classes(...names: ClassValue[]): string {
  return twMerge(clsx(names));
}
