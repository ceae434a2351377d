import {useNavigation} from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import type {Restroom} from '@/models/apiTypes';

interface NavigateButtonProps {
  restroom: Restroom;
  isCompact?: boolean;
}

export function NavigateButton({restroom, isCompact}: NavigateButtonProps) {
  const {t} = useTranslation('restroom');
  const navigation = useNavigation();
  return (
    <Button
      icon={Navigation}
      isCompact={isCompact}
      label={t('navigate')}
      onPress={() => navigation.navigate('Directions', {restroom})}
    />
  );
}
