import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface ScheduleLineProps {
  /** The day's switch, or the label of a later period. */
  leading: ReactNode;
  /** An icon button. */
  trailing: ReactNode;
  /** Gives `children` a row of their own. */
  isStacked?: boolean;
  children: ReactNode;
}

export function ScheduleLine({
  leading,
  trailing,
  isStacked,
  children,
}: ScheduleLineProps) {
  const content = (
    <View
      className={clsx(
        'flex-row items-center justify-end',
        !isStacked && 'ml-2.5 flex-1',
      )}>
      {children}
    </View>
  );
  return (
    <View>
      <View className="-mr-3.5 flex-row items-center justify-between">
        <View className="min-w-24">{leading}</View>
        {!isStacked && content}
        {trailing}
      </View>
      {isStacked && content}
    </View>
  );
}
