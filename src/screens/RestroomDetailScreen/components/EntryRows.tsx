import Coins from 'lucide-react-native/icons/coins';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ui/ListRow';
import type {Restroom} from '@/models/apiTypes';

export function EntryRows({
  restroom: {accessType, hasFee},
}: {
  restroom: Restroom;
}) {
  const {t} = useTranslation(['detail', 'restroom']);
  const isRestricted =
    accessType === 'customersOnly' || accessType === 'staffKeyRequired';
  return (
    <>
      {isRestricted && (
        <ListRow
          description={t(`entry.${accessType}`)}
          icon={Store}
          title={t(`restroom:accessType.${accessType}`)}
        />
      )}
      {hasFee && <ListRow icon={Coins} title={t('entry.fee')} />}
    </>
  );
}
