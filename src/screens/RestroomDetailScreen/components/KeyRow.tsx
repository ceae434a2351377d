import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {userKeyAtom} from '@/atoms/profile';
import {Badge} from '@/components/ui/Badge';
import {ListRow} from '@/components/ui/ListRow';
import {getKeyStatus} from '@/models/keyAccess';

import type {RevealableSectionProps} from './types';

export function KeyRow({restroom, isRevealed}: RevealableSectionProps) {
  const {t} = useTranslation(['detail', 'restroom']);
  const keyStatus = getKeyStatus(
    restroom,
    useAtomValue(userKeyAtom),
    useAtomValue(nowMsAtom),
  );
  const isAlwaysLocked = restroom.keyScheme !== 'none';
  const keyScheme = isAlwaysLocked
    ? restroom.keyScheme
    : restroom.afterHoursKeyScheme;
  if (keyScheme === 'none') {
    return null;
  }
  const scopeDescription =
    restroom.keyScope === 'accessibleRoom'
      ? t('key.accessibleRoom')
      : undefined;
  return (
    <ListRow
      description={isAlwaysLocked ? scopeDescription : t('key.afterHours')}
      detail={
        keyStatus !== 'notNeeded' && (
          <Badge
            icon={keyStatus === 'userKeyOpens' ? Check : Lock}
            label={t(`restroom:keyStatus.${keyStatus}`)}
            tone="warning"
          />
        )
      }
      icon={KeyRound}
      title={isRevealed ? keyScheme : t('key.concealed')}
    />
  );
}
