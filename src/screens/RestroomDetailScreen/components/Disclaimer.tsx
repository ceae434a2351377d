import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';

export function Disclaimer({className}: {className: string}) {
  const {t} = useTranslation('detail');
  return (
    <Text className={className} color="muted" variant="badge" weight="regular">
      {t('disclaimer')}
    </Text>
  );
}
