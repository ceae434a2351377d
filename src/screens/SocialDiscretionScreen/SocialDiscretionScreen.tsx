import {useAtomValue, useSetAtom} from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import Tag from 'lucide-react-native/icons/tag';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';

import {isQuickHiddenAtom, isSocialDiscretionAtom} from '@/atoms/discretion';
import {updateProfileAtom} from '@/atoms/profile';
import {SwitchRow} from '@/components/form/SwitchRow';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {Page} from '@/components/ui/Page';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {Text} from '@/components/ui/Text';
import {usePlusGate} from '@/hooks/usePlusGate';

const FEATURES = [
  {name: 'map', icon: MapIcon},
  {name: 'names', icon: Tag},
  {name: 'quickHide', icon: EyeOff},
] as const;

export function SocialDiscretionScreen() {
  const {t} = useTranslation(['discretion', 'settings']);
  const {runIfSubscriber} = usePlusGate();
  const isOn = useAtomValue(isSocialDiscretionAtom);
  const updateProfile = useSetAtom(updateProfileAtom);
  const setIsQuickHidden = useSetAtom(isQuickHiddenAtom);
  const title = t('settings:socialDiscretion');
  return (
    <Page
      footer={
        isOn && (
          <Button
            icon={EyeOff}
            label={t('tryQuickHide')}
            variant="secondary"
            onPress={() => setIsQuickHidden(true)}
          />
        )
      }
      title={title}>
      <Text className="mb-2" color="muted">
        {t('introduction')}
      </Text>
      <SwitchRow
        isProminent
        icon={VenetianMask}
        isOn={isOn}
        title={title}
        onChange={socialDiscretion =>
          runIfSubscriber(() => updateProfile({socialDiscretion}))
        }
      />
      <SectionHeading title={t('changes')} />
      {FEATURES.map(({name, icon}) => (
        <ListRow
          key={name}
          description={t(`feature.${name}.description`)}
          icon={icon}
          title={t(`feature.${name}.title`)}
        />
      ))}
    </Page>
  );
}
