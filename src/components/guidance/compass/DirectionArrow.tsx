import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {getCompassPoint, getRelativeDirection} from '@/models/guidance/compass';
import type {ColorToken} from '@/theme/tokens';
import {useTheme} from '@/theme/useTheme';

import {RotatingView} from './RotatingView';

interface DirectionArrowProps {
  bearingDegrees: number;
  /** Null draws the arrow with north at the top. */
  headingDegrees: number | null;
  color: ColorToken;
  size: number;
}

export function DirectionArrow({
  bearingDegrees,
  headingDegrees,
  color,
  size,
}: DirectionArrowProps) {
  const {t} = useTranslation('guidance', {keyPrefix: 'compass'});
  const {colors} = useTheme();
  const label =
    headingDegrees === null
      ? t('arrow.northUp', {
          direction: t(`point.${getCompassPoint(bearingDegrees)}`),
        })
      : t(`arrow.${getRelativeDirection(bearingDegrees, headingDegrees)}`);
  return (
    <View accessible accessibilityLabel={label} accessibilityRole="image">
      <RotatingView degrees={bearingDegrees - (headingDegrees ?? 0)}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d="M50 4 75 90 50 75 25 90z"
            fill={colors[color]}
            stroke={colors[color]}
            strokeLinejoin="round"
            strokeWidth={6}
          />
        </Svg>
      </RotatingView>
    </View>
  );
}
