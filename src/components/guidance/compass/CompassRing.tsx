import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';

import {Text} from '@/components/ui/Text';
import {useTheme} from '@/theme/useTheme';

const TICK_STEP_DEGREES = 10;

/** The letter for north stands at 0 degrees. */
const TICK_DEGREES = Array.from(
  {length: 360 / TICK_STEP_DEGREES - 1},
  (_, index) => (index + 1) * TICK_STEP_DEGREES,
);

export const CompassRing = memo(function CompassRing({size}: {size: number}) {
  const {t} = useTranslation('guidance');
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle
          r={85.5}
          fill="none"
          stroke={colors['slate-tint']}
          strokeWidth={29}
        />
        {TICK_DEGREES.map(degrees => (
          <Line
            key={degrees}
            y1={-94}
            y2={degrees % 90 === 0 ? -83 : -89}
            stroke={colors.outline}
            strokeWidth={1.2}
            transform={`rotate(${degrees})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-x-0 top-0 h-[14.5%] items-center justify-center">
        <Text color="danger" maxFontSizeMultiplier={1.4} variant="heading">
          {t('compass.north')}
        </Text>
      </View>
    </View>
  );
});
