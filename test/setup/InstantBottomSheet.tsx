import type {BottomSheetProps, SNAP_POINT_TYPE} from '@gorhom/bottom-sheet';
import {type Ref, useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

const PROVIDED_SNAP_POINT: SNAP_POINT_TYPE = 0;

interface InstantBottomSheetProps extends BottomSheetProps {
  ref?: Ref<{
    close: () => void;
    forceClose: () => void;
    snapToIndex: (index: number) => void;
  }>;
}

/** Opens and closes at once. The real sheet waits for a layout, and Jest has none. */
export default function InstantBottomSheet({
  ref,
  accessible = true,
  onChange,
  onClose,
  children,
}: InstantBottomSheetProps) {
  const snapToIndex = (index: number) =>
    onChange?.(index, 0, PROVIDED_SNAP_POINT);
  const closeSheet = () => {
    snapToIndex(-1);
    onClose?.();
  };
  useImperativeHandle(ref, () => ({
    close: closeSheet,
    forceClose: closeSheet,
    snapToIndex,
  }));

  const openSheet = useEffectEvent(() => snapToIndex(0));
  useEffect(() => {
    openSheet();
  }, []);

  return <View accessible={accessible ?? undefined}>{children}</View>;
}
