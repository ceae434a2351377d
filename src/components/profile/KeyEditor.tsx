import {useAtomValue, useSetAtom} from 'jotai';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {updateProfileAtom, userKeyAtom} from '@/atoms/profile';
import {RadioList} from '@/components/form/RadioList';
import {KEY_SCHEMES} from '@/models/keyAccess';

export function KeyEditor() {
  const {t} = useTranslation('profile');
  const userKey = useAtomValue(userKeyAtom);
  const updateProfile = useSetAtom(updateProfileAtom);
  return (
    <View className="mt-4">
      <RadioList
        accessibilityLabel={t('key.screenTitle')}
        options={KEY_SCHEMES.map(value => ({
          value,
          title: value === 'none' ? t('key.none') : value,
          description: t(`key.description.${value}`),
          icon: value === 'none' ? CircleSlash : KeyRound,
          isProminent: true,
        }))}
        selectedValue={userKey}
        onSelect={keyScheme => updateProfile({keyScheme})}
      />
    </View>
  );
}
