import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {isSocialDiscretionAtom} from '@/atoms/discretion';
import {profileAtom} from '@/atoms/profile';
import {LinkRow} from '@/components/ui/LinkRow';
import {SectionHeading} from '@/components/ui/SectionHeading';

export function ProfileSection() {
  const {t} = useTranslation(['settings', 'profile', 'restroom']);
  const navigation = useNavigation();
  const {needs, keyScheme} = useAtomValue(profileAtom);
  const showsValues = !useAtomValue(isSocialDiscretionAtom);
  return (
    <>
      <SectionHeading title={t('section.profile')} />
      <LinkRow
        icon={UserRound}
        title={t('profile:needs.screenTitle')}
        value={showsValues ? t('needCount', {count: needs.length}) : undefined}
        onPress={() => navigation.navigate('EditNeeds')}
      />
      <LinkRow
        icon={KeyRound}
        title={t('profile:key.screenTitle')}
        value={showsValues ? t(`restroom:keyScheme.${keyScheme}`) : undefined}
        onPress={() => navigation.navigate('EditKey')}
      />
    </>
  );
}
