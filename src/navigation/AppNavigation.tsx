import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {RootSiblingParent} from 'react-native-root-siblings';

import {UpgradeSheet} from '@/modals/UpgradeSheet';
import {useTheme} from '@/theme/useTheme';

import {BackgroundTasks} from './BackgroundTasks';
import {RootStackNavigator} from './RootStackNavigator';

export function AppNavigation({initialState}: {initialState?: InitialState}) {
  const navigationRef = useNavigationContainerRef();
  const {colorScheme, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.surface},
    }),
    [colorScheme, colors],
  );

  // After a crash, Emergency can be the only screen, with nothing to go back to.
  const openMap = () => navigationRef.resetRoot({routes: [{name: 'Map'}]});

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      onUnhandledAction={initialState && openMap}
      documentTitle={{enabled: false}}
      theme={theme}>
      <RootSiblingParent>
        <BottomSheetModalProvider>
          <RootStackNavigator />
          <UpgradeSheet />
          <BackgroundTasks />
        </BottomSheetModalProvider>
      </RootSiblingParent>
    </NavigationContainer>
  );
}
