import {clsx} from 'clsx';
import {useSetAtom} from 'jotai';
import {type ReactNode, useRef} from 'react';
import {Pressable, type PressableProps, type View} from 'react-native';

import {recordPressAtom} from '@/atoms/sheets';

interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** The base of every control: it requires a label and shows the press. */
export function Touchable({
  accessibilityRole = 'button',
  className,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const controlRef = useRef<View>(null);
  const recordPress = useSetAtom(recordPressAtom);
  return (
    <Pressable
      ref={controlRef}
      accessibilityRole={accessibilityRole}
      className={clsx('active:opacity-60', disabled && 'opacity-40', className)}
      disabled={disabled}
      onPress={event => {
        recordPress(controlRef);
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
