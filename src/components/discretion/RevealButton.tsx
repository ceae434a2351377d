import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';

/** Stands in for details that Social Discretion Mode keeps collapsed. See `useReveal`. */
export function RevealButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Button
      isCompact
      className="mt-4"
      icon={Eye}
      label={t('showDetails')}
      variant="secondary"
      onPress={onPress}
    />
  );
}
