import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import {useReducedMotion} from 'react-native-reanimated';

import {hasCompletedFirstRunAtom} from '@/atoms/profile';
import {AddRestroomScreen} from '@/screens/AddRestroomScreen';
import {ConfirmDetailsScreen} from '@/screens/ConfirmDetailsScreen';
import {ContributionQueueScreen} from '@/screens/ContributionQueueScreen';
import {DataSourcesScreen} from '@/screens/DataSourcesScreen';
import {DirectionsScreen} from '@/screens/DirectionsScreen';
import {EditHoursScreen} from '@/screens/EditHoursScreen';
import {EditKeyScreen} from '@/screens/EditKeyScreen';
import {EditNeedsScreen} from '@/screens/EditNeedsScreen';
import {EmergencyScreen} from '@/screens/EmergencyScreen';
import {LanguageScreen} from '@/screens/LanguageScreen';
import {LegalScreen} from '@/screens/LegalScreen';
import {MapScreen} from '@/screens/MapScreen';
import {OfflineRegionsScreen} from '@/screens/OfflineRegionsScreen';
import {ReportProblemScreen} from '@/screens/ReportProblemScreen';
import {RestroomDetailScreen} from '@/screens/RestroomDetailScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SelectRegionScreen} from '@/screens/SelectRegionScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {SetupKeyScreen} from '@/screens/SetupKeyScreen';
import {SetupNeedsScreen} from '@/screens/SetupNeedsScreen';
import {SocialDiscretionScreen} from '@/screens/SocialDiscretionScreen';
import {SubscriptionScreen} from '@/screens/SubscriptionScreen';
import {UnitsScreen} from '@/screens/UnitsScreen';
import {WelcomeScreen} from '@/screens/WelcomeScreen';

import {ScreenLayout} from './ScreenLayout';
import type {RootStackParams} from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export function RootStackNavigator() {
  const hasCompletedFirstRun = useAtomValue(hasCompletedFirstRunAtom);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedFirstRun ? 'Map' : 'Welcome'}
      screenLayout={({children}) => <ScreenLayout>{children}</ScreenLayout>}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SetupNeeds" component={SetupNeedsScreen} />
      <Stack.Screen name="SetupKey" component={SetupKeyScreen} />
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="RestroomDetail" component={RestroomDetailScreen} />
      <Stack.Screen
        name="Emergency"
        component={EmergencyScreen}
        options={{animation: 'none', gestureEnabled: false}}
      />
      <Stack.Screen name="Directions" component={DirectionsScreen} />
      <Stack.Screen name="AddRestroom" component={AddRestroomScreen} />
      <Stack.Screen name="ConfirmDetails" component={ConfirmDetailsScreen} />
      <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
      <Stack.Screen name="EditHours" component={EditHoursScreen} />
      <Stack.Screen
        name="ContributionQueue"
        component={ContributionQueueScreen}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditNeeds" component={EditNeedsScreen} />
      <Stack.Screen name="EditKey" component={EditKeyScreen} />
      <Stack.Screen
        name="SocialDiscretion"
        component={SocialDiscretionScreen}
      />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="OfflineRegions" component={OfflineRegionsScreen} />
      <Stack.Screen name="SelectRegion" component={SelectRegionScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Units" component={UnitsScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
    </Stack.Navigator>
  );
}
