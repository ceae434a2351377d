import {useAtomValue, useSetAtom} from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';

import {isQuickHiddenAtom, isSocialDiscretionAtom} from '@/atoms/discretion';

import {IconButton} from './IconButton';

/** Shown in Social Discretion Mode, because screen readers consume the two-finger tap. */
export function QuickHideButton({isFloating}: {isFloating?: boolean}) {
  const {t} = useTranslation();
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const setIsQuickHidden = useSetAtom(isQuickHiddenAtom);
  if (!isSocialDiscretion) {
    return null;
  }
  return (
    <IconButton
      accessibilityLabel={t('quickHide')}
      icon={EyeOff}
      isFloating={isFloating}
      onPress={() => setIsQuickHidden(true)}
    />
  );
}
