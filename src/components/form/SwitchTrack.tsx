import {clsx} from 'clsx';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

const THUMB_TRAVEL_PT = 20;
const THUMB_DURATION_MS = 140;

/** The picture of a switch. The control around it has the role and takes the press. */
export function SwitchTrack({isOn}: {isOn: boolean}) {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, {
            duration: THUMB_DURATION_MS,
          }),
        },
      ],
    }),
    [isOn],
  );
  return (
    <View
      className={clsx(
        'w-12.5 items-start rounded-full p-[3px]',
        isOn ? 'bg-brand' : 'bg-outline',
      )}>
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'h-6 w-6 rounded-full',
            isOn ? 'bg-on-brand' : 'bg-white',
          )}
        />
      </Animated.View>
    </View>
  );
}
