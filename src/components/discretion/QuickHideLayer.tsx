import {useAtom, useAtomValue} from 'jotai';
import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {isQuickHiddenAtom, isSocialDiscretionAtom} from '@/atoms/discretion';
import {MAX_TAP_DURATION_MS, MAX_TAP_MOVEMENT_PT} from '@/models/tap';

import {BlankMap} from './BlankMap';

/** Covers `children` with a blank map on a two-finger tap. They stay mounted, so nothing is lost. */
export function QuickHideLayer({children}: {children: ReactNode}) {
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const [isHidden, setIsHidden] = useAtom(isQuickHiddenAtom);
  const isGestureEnabled = isSocialDiscretion || isHidden;
  const twoFingerTap = useMemo(
    () =>
      Gesture.Tap()
        .minPointers(2)
        .maxDistance(MAX_TAP_MOVEMENT_PT)
        .maxDuration(MAX_TAP_DURATION_MS)
        .enabled(isGestureEnabled)
        .runOnJS(true)
        .withTestId('quick-hide')
        .onStart(() => setIsHidden(wasHidden => !wasHidden)),
    [isGestureEnabled, setIsHidden],
  );
  return (
    <GestureDetector gesture={twoFingerTap}>
      <View className="flex-1" collapsable={false}>
        <View
          aria-hidden={isHidden}
          className={isHidden ? 'flex-1 opacity-0' : 'flex-1'}
          collapsable={false}>
          {children}
        </View>
        {isHidden && <BlankMap onExit={() => setIsHidden(false)} />}
      </View>
    </GestureDetector>
  );
}
