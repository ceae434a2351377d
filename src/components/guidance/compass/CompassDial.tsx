import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Text} from '@/components/ui/Text';
import type {Coordinates} from '@/models/apiTypes';

import {CompassRing} from './CompassRing';
import {DirectionArrow} from './DirectionArrow';
import {RotatingView} from './RotatingView';
import {useTrueHeading} from './useTrueHeading';

const DIAL_TO_SCREEN_HEIGHT_RATIO = 0.3;
const ARROW_TO_DIAL_RATIO = 0.58;

interface CompassDialProps {
  position: Coordinates;
  bearingDegrees: number;
}

export function CompassDial({position, bearingDegrees}: CompassDialProps) {
  const {t} = useTranslation('guidance');
  const headingDegrees = useTrueHeading(position);
  const size = useSafeAreaFrame().height * DIAL_TO_SCREEN_HEIGHT_RATIO;
  return (
    <View className="items-center gap-2">
      <View className="overflow-hidden rounded-full">
        <RotatingView degrees={-(headingDegrees ?? 0)}>
          <CompassRing size={size} />
        </RotatingView>
        <View className="absolute inset-0 items-center justify-center">
          <DirectionArrow
            color="slate"
            headingDegrees={headingDegrees}
            size={size * ARROW_TO_DIAL_RATIO}
            bearingDegrees={bearingDegrees}
          />
        </View>
      </View>
      {headingDegrees === null && (
        <Text className="text-center" color="muted" variant="secondary">
          {t('compass.northUp')}
        </Text>
      )}
    </View>
  );
}
