import type {ReactNode} from 'react';

import {SwitchTrack} from '@/components/form/SwitchTrack';
import {Touchable} from '@/components/ui/Touchable';

interface InlineSwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** The visible label. */
  children: ReactNode;
}

export function InlineSwitch({
  accessibilityLabel,
  isOn,
  onChange,
  children,
}: InlineSwitchProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="switch"
      aria-checked={isOn}
      className="min-h-12 flex-row items-center justify-between gap-1.5"
      onPress={() => onChange(!isOn)}>
      {children}
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}
