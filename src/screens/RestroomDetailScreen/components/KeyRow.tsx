import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {userKeyAtom} from '@/atoms/profile';
import {Badge} from '@/components/ui/Badge';
import {LinkRow} from '@/components/ui/LinkRow';
import {ListRow} from '@/components/ui/ListRow';
import {getKeyStatus} from '@/models/keyAccess';

import type {RevealableSectionProps} from './types';

export function KeyRow({restroom, isRevealed}: RevealableSectionProps) {
  const {t} = useTranslation(['detail', 'restroom', 'profile']);
  const navigation = useNavigation();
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
  const description = isAlwaysLocked ? scopeDescription : t('key.afterHours');
  const title = isRevealed ? keyScheme : t('key.concealed');

  // A user who skipped setup may carry the key.
  if (keyStatus === 'keyRequired') {
    return (
      <LinkRow
        badge={{
          icon: Lock,
          label: t('restroom:keyStatus.keyRequired'),
          tone: 'warning',
        }}
        description={description ?? t('profile:key.question')}
        icon={KeyRound}
        title={title}
        onPress={() => navigation.navigate('EditKey')}
      />
    );
  }
  return (
    <ListRow
      description={description}
      detail={
        keyStatus === 'userKeyOpens' && (
          <Badge
            icon={Check}
            label={t('restroom:keyStatus.userKeyOpens')}
            tone="warning"
          />
        )
      }
      icon={KeyRound}
      title={title}
    />
  );
}
