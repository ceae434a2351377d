import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {Restroom} from '@/models/apiTypes';
import {joinForDisplay} from '@/utils/joinText';

/** Such as "Laneway Library · Melbourne time". */
export function RestroomTimeZone({restroom}: {restroom: Restroom}) {
  const {t} = useTranslation('hours');
  const name = useRestroomName(restroom);
  const city = restroom.timeZone.split('/').slice(1).at(-1)?.replace(/_/g, ' ');
  return (
    <Text color="muted">
      {joinForDisplay([name, city ? t('timeZone', {city}) : t('localTime')])}
    </Text>
  );
}
