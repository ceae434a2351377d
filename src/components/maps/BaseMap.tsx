import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {isQuickHiddenAtom, isSocialDiscretionAtom} from '@/atoms/discretion';
import {activeTileSetsAtom} from '@/atoms/offlineRegions';
import type {MapViewProps} from '@/services/nativeViews';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/useTheme';

type BaseMapProps = Omit<
  MapViewProps,
  'accessibilityLabel' | 'isAnimationEnabled' | 'mapStyle' | 'savedTileSets'
>;

/** Fills its parent with the map, in the style and with the tiles that the app's state calls for. */
export function BaseMap(props: BaseMapProps) {
  const {t} = useTranslation();
  const {map} = useServices();
  const {colorScheme} = useTheme();
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const setIsQuickHidden = useSetAtom(isQuickHiddenAtom);
  const savedTileSets = useAtomValue(activeTileSetsAtom);
  const isMotionReduced = useReducedMotion();
  return (
    <View className="absolute inset-0">
      <map.View
        accessibilityLabel={t('map')}
        isAnimationEnabled={!isMotionReduced}
        mapStyle={
          isSocialDiscretion && colorScheme === 'light'
            ? 'neutral'
            : colorScheme
        }
        savedTileSets={savedTileSets}
        onTwoFingerTap={
          isSocialDiscretion ? () => setIsQuickHidden(true) : undefined
        }
        {...props}
      />
    </View>
  );
}
