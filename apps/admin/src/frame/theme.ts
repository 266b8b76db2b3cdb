import { PALETTE } from '@veteran-fitness/core/palette';
import type { RaThemeOptions } from 'react-admin';

function themeFor(mode: keyof typeof PALETTE): RaThemeOptions {
  const colors = PALETTE[mode];
  const role = (main: string): object => ({ main, contrastText: colors['on-accent'] });
  const heading = (fontSize: number): Record<string, number> => ({
    fontSize,
    fontWeight: 700,
    letterSpacing: 0,
  });
  const field = {
    defaultProps: { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true },
  } as const;

  return {
    palette: {
      mode,
      tonalOffset: 0.1,
      primary: role(colors.accent),
      secondary: role(colors.accent),
      error: role(colors.danger),
      success: role(colors.success),
      warning: role(colors.warning),
      info: role(colors.accent),
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.ink, secondary: colors.muted },
      divider: colors.line,
      action: { hover: colors.fill, selected: colors.tint },
    },
    shape: { borderRadius: 8 },
    typography: {
      fontFamily: '"Atkinson Hyperlegible", sans-serif',
      fontSize: 16,
      fontWeightMedium: 700,
      h1: heading(28),
      h2: heading(20),
      h3: heading(18),
      body1: { fontSize: 17 },
      button: { textTransform: 'none' },
    },
    components: {
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiCard: { defaultProps: { variant: 'outlined' } },
      MuiButton: { defaultProps: { disableElevation: true }, styleOverrides: { root: { minHeight: 40 } } },
      MuiButtonBase: {
        styleOverrides: {
          root: { '&.Mui-focusVisible': { outline: `2px solid ${colors.accent}`, outlineOffset: 2 } },
        },
      },
      MuiTextField: field,
      MuiFormControl: field,
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: colors.edge } } },
      MuiFormHelperText: { styleOverrides: { root: { fontSize: 14 } } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: colors.line },
          sizeSmall: { paddingTop: 10, paddingBottom: 10 },
        },
      },
      RaNotification: {
        styleOverrides: { root: { '& .RaNotification-error': { color: colors['on-accent'] } } },
      },
    },
  };
}

export const THEMES = { light: themeFor('light'), dark: themeFor('dark') };
