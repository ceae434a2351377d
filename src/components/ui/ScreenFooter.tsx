import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface ScreenFooterProps {
  hasDivider?: boolean;
  children: ReactNode;
}

/** Holds the screen's main action within reach of one thumb. */
export function ScreenFooter({hasDivider = true, children}: ScreenFooterProps) {
  return (
    <View
      className={clsx('px-5 pt-3', hasDivider && 'border-t border-divider')}>
      {children}
    </View>
  );
}
