import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {RootSiblingParent} from 'react-native-root-siblings';

import {QuickHideLayer} from '@/components/discretion/QuickHideLayer';
import {UpgradeSheet} from '@/modals/UpgradeSheet';
import {useTheme} from '@/theme/useTheme';

import {BackgroundTasks} from './BackgroundTasks';
import {RootStackNavigator} from './RootStackNavigator';

export function AppNavigation() {
  const {colorScheme, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.surface},
    }),
    [colorScheme, colors],
  );
  // Quick-hide is outermost, so that it also covers sheets and toasts.
  return (
    <NavigationContainer documentTitle={{enabled: false}} theme={theme}>
      <QuickHideLayer>
        <RootSiblingParent>
          <BottomSheetModalProvider>
            <RootStackNavigator />
            <UpgradeSheet />
            <BackgroundTasks />
          </BottomSheetModalProvider>
        </RootSiblingParent>
      </QuickHideLayer>
    </NavigationContainer>
  );
}
