import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

const BENEFITS = [
  {name: 'socialDiscretion', icon: VenetianMask},
  {name: 'offlineRegions', icon: CloudDownload},
  {name: 'hours', icon: Clock},
  {name: 'filter', icon: SlidersHorizontal},
  {name: 'weight', icon: CheckCheck},
] as const;

export function BenefitList() {
  const {t} = useTranslation('subscription');
  return (
    <View className="mb-5 mt-3 gap-4">
      {BENEFITS.map(({name, icon}) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon color="brand" icon={icon} />
          <Text className="flex-1" weight="medium">
            {t(`benefit.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
