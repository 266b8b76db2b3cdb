/** Colours by role, shared by the phone app and the staff area. Text roles reach 7:1 on every surface. */
const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#F4F4F5',
  tint: '#F7F3FF',
  ink: '#09090B',
  muted: '#515157',
  line: '#E4E4E7',
  edge: '#8B8B98',
  accent: '#5B0CED',
  'on-accent': '#FFFFFF',
  danger: '#A40E0E',
  success: '#105C2B',
  warning: '#714905',
  offline: '#EAB308',
  'on-offline': '#09090B',
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

const dark: Colors = {
  page: '#09090B',
  card: '#141417',
  fill: '#2C2C30',
  tint: '#241A3A',
  ink: '#FAFAFA',
  muted: '#B9B9C0',
  line: '#3D3D42',
  edge: '#76767F',
  accent: '#C8ADFB',
  'on-accent': '#09090B',
  danger: '#F1A7A7',
  success: '#24D665',
  warning: '#F6AA28',
  offline: '#EAB308',
  'on-offline': '#09090B',
};

export const PALETTE: Record<'light' | 'dark', Colors> = { light, dark };
