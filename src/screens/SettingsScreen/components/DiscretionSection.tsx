import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';

import {isNeutralWordingAtom, isSocialDiscretionAtom} from '@/atoms/discretion';
import {updateProfileAtom} from '@/atoms/profile';
import {SwitchRow} from '@/components/form/SwitchRow';
import {LinkRow} from '@/components/ui/LinkRow';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {usePlusGate} from '@/hooks/usePlusGate';

export function DiscretionSection() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {lockedBadge, runIfSubscriber} = usePlusGate();
  const isNeutralWording = useAtomValue(isNeutralWordingAtom);
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const updateProfile = useSetAtom(updateProfileAtom);
  return (
    <>
      <SectionHeading title={t('section.discretion')} />
      <SwitchRow
        description={t('discreetModeDescription')}
        icon={EyeOff}
        isOn={isNeutralWording}
        title={t('discreetMode')}
        // Social Discretion Mode includes Discreet mode, so it cannot stay on alone.
        onChange={discreet =>
          updateProfile({discreet, socialDiscretion: false})
        }
      />
      <LinkRow
        badge={lockedBadge}
        icon={VenetianMask}
        title={t('socialDiscretion')}
        value={t(isSocialDiscretion ? 'on' : 'off')}
        onPress={() =>
          runIfSubscriber(() => navigation.navigate('SocialDiscretion'))
        }
      />
    </>
  );
}
