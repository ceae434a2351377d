import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';

export interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** The base of every control: it requires a label and shows the press. */
export function Touchable({
  accessibilityRole = 'button',
  className,
  disabled,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      className={clsx('active:opacity-60', disabled && 'opacity-40', className)}
      disabled={disabled}
      {...pressableProps}
    />
  );
}
