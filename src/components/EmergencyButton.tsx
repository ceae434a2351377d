import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import {isNeutralWordingAtom} from '@/atoms/discretion';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {SHADOWS} from '@/theme/tokens';

import {InlineIcon} from './ui/InlineIcon';

export function EmergencyButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const isNeutralWording = useAtomValue(isNeutralWordingAtom);
  return (
    <Touchable
      accessibilityHint={t('emergencyHint')}
      accessibilityLabel={t('emergency')}
      className={clsx(
        'min-h-16 flex-row items-center justify-center gap-2.5 rounded-full px-5',
        isNeutralWording
          ? 'border border-outline bg-emergency-neutral'
          : 'bg-emergency',
      )}
      style={SHADOWS.floating}
      onPress={() => onPress()}>
      <InlineIcon color="white" icon={Navigation} size={22} />
      <Text className="shrink" color="white" variant="heading">
        {t('emergency')}
      </Text>
    </Touchable>
  );
}
