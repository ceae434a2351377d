import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Diamond from 'lucide-react-native/icons/diamond';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Toilet from 'lucide-react-native/icons/toilet';
import {View} from 'react-native';

import {isSocialDiscretionAtom} from '@/atoms/discretion';
import {Icon} from '@/components/ui/Icon';
import type {PinLevel} from '@/models/confidence';
import {SHADOWS} from '@/theme/tokens';

const GLYPH_TO_PIN_RATIO = 0.5;

const PIN_STYLES = {
  green: {
    discClass: 'border-white bg-pin-green',
    color: 'white',
    glyph: Check,
    genericGlyph: Check,
  },
  purple: {
    discClass: 'border-white bg-pin-purple',
    color: 'white',
    glyph: Lock,
    genericGlyph: Diamond,
  },
  purpleOutlined: {
    discClass: 'border-pin-purple bg-white',
    color: 'pin-purple',
    glyph: Lock,
    genericGlyph: Diamond,
  },
  blue: {
    discClass: 'border-white bg-pin-blue',
    color: 'white',
    glyph: Toilet,
    genericGlyph: Circle,
  },
  slate: {
    discClass: 'border-white bg-pin-slate',
    color: 'white',
    glyph: Flag,
    genericGlyph: Flag,
  },
} as const;

interface PinProps {
  level: PinLevel;
  size: number;
  hasKeyBadge?: boolean;
}

export function Pin({level, size, hasKeyBadge}: PinProps) {
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const {discClass, color, glyph, genericGlyph} = PIN_STYLES[level];
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full border-2',
        discClass,
      )}
      style={{width: size, height: size, ...SHADOWS.pin}}>
      <Icon
        icon={isSocialDiscretion ? genericGlyph : glyph}
        color={color}
        size={size * GLYPH_TO_PIN_RATIO}
        strokeWidth={level === 'green' ? 3 : 2.3}
      />
      {hasKeyBadge && !isSocialDiscretion && (
        <View className="absolute -right-2 -top-2 h-4.5 w-4.5 items-center justify-center rounded-full border border-white bg-amber">
          <Icon icon={KeyRound} color="on-amber" size={11} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}
