import type {ReactNode} from 'react';
import {View} from 'react-native';

interface ScheduleLineProps {
  /** The day's switch. Without it the line keeps an equal indent. */
  leading?: ReactNode;
  /** An icon button. */
  trailing: ReactNode;
  children: ReactNode;
}

/** On a narrow screen or with large text, `children` and `trailing` move under `leading`. */
export function ScheduleLine({leading, trailing, children}: ScheduleLineProps) {
  return (
    <View className="-mr-3 flex-row flex-wrap items-center gap-x-3">
      <View className="min-w-25">{leading}</View>
      <View className="max-w-full grow flex-row items-center justify-end">
        {children}
        {trailing}
      </View>
    </View>
  );
}
