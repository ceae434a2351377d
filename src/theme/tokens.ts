const lightColors = {
  surface: '#FFFFFF',
  'surface-tint': '#F4F5F8',
  foreground: '#15171C',
  muted: '#565B69',
  divider: '#E2E4EA',
  outline: '#838897',
  brand: '#12356F',
  'brand-tint': '#E9F0FC',
  'on-brand': '#FFFFFF',
  danger: '#C4261D',
  'danger-tint': '#FDECEA',
  warning: '#7A4A00',
  'warning-tint': '#FFF2D6',
  blue: '#0F62D6',
  'blue-tint': '#E8F1FE',
  purple: '#7530C9',
  'purple-tint': '#F3EBFD',
  green: '#0B7544',
  'green-tint': '#E2F6EB',
  slate: '#445064',
  'slate-tint': '#E9ECF1',
};

const darkColors: typeof lightColors = {
  surface: '#14161B',
  'surface-tint': '#20232B',
  foreground: '#F3F4F7',
  muted: '#A9AFBD',
  divider: '#30343F',
  outline: '#7C8292',
  brand: '#B5CFFF',
  'brand-tint': '#1B2942',
  'on-brand': '#0B1F45',
  danger: '#FF958C',
  'danger-tint': '#3B1A18',
  warning: '#FFCF70',
  'warning-tint': '#382A0D',
  blue: '#85B6FF',
  'blue-tint': '#152742',
  purple: '#CBA6FF',
  'purple-tint': '#2C1E44',
  green: '#67D99F',
  'green-tint': '#12301F',
  slate: '#B9C3D4',
  'slate-tint': '#272D38',
};

/** Equal in both color schemes: the logo, pins and the Emergency button. */
const fixedColors = {
  white: lightColors.surface,
  navy: lightColors.brand,
  amber: '#FFC247',
  'on-amber': lightColors.foreground,
  emergency: lightColors.danger,
  'emergency-neutral': '#2A2E37',
  position: '#2B7FFF',
  'pin-blue': lightColors.blue,
  'pin-purple': lightColors.purple,
  'pin-green': lightColors.green,
  'pin-slate': lightColors.slate,
};

export const COLORS = {
  light: {...lightColors, ...fixedColors},
  dark: {...darkColors, ...fixedColors},
};

export type ColorScheme = keyof typeof COLORS;
export type ColorToken = keyof typeof COLORS.light;

export const MAP_COLORS = {
  light: {
    land: '#F3F2EE',
    building: '#E8E6E0',
    park: '#D5EBCB',
    water: '#B9DAF2',
    road: '#FFFFFF',
    casing: '#DEDBD3',
    label: '#6B6F7A',
  },
  dark: {
    land: '#181B21',
    building: '#20242C',
    park: '#1A2B22',
    water: '#12283C',
    road: '#343A46',
    casing: '#14161B',
    label: '#9BA1AE',
  },
  neutral: {
    land: '#F1F1F2',
    building: '#E7E7E9',
    park: '#E2E5E1',
    water: '#D6DADF',
    road: '#FFFFFF',
    casing: '#DDDDE0',
    label: '#6B6F7A',
  },
};

export const SHADOWS = {
  // The white ring marks the edge in dark mode, where a shadow is invisible.
  floating: {
    boxShadow:
      '0 0 0 1px rgba(255, 255, 255, 0.13), 0 2px 10px rgba(16, 20, 30, 0.16)',
  },
  pin: {boxShadow: '0 1px 3px rgba(16, 20, 30, 0.35)'},
};
