import {vars} from 'nativewind';
import type {ReactNode} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {COLORS} from './tokens';
import {ColorSchemeContext} from './useTheme';

const COLOR_VARIABLES = {light: vars(COLORS.light), dark: vars(COLORS.dark)};

export function ThemeProvider({children}: {children: ReactNode}) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
