import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconTile} from '@/components/ui/IconTile';
import {Text} from '@/components/ui/Text';

interface PrivacyPointProps {
  topic: 'needs' | 'location' | 'account';
  icon: LucideIcon;
}

export function PrivacyPoint({topic, icon}: PrivacyPointProps) {
  const {t} = useTranslation('profile');
  return (
    <View className="flex-row gap-3.5">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text weight="semibold">{t(`welcome.${topic}.title`)}</Text>
        <Text color="muted" variant="secondary">
          {t(`welcome.${topic}.body`)}
        </Text>
      </View>
    </View>
  );
}
