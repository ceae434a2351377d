import {createContext, useContext} from 'react';

import {COLORS, type ColorScheme} from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a color value. Views use the Tailwind classes. */
export function useTheme() {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: COLORS[colorScheme]};
}
