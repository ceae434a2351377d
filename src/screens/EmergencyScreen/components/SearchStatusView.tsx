import {useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {requestRetryAtom} from '@/atoms/connectivity';
import {StatusView} from '@/components/guidance/StatusView';
import {useFormatters} from '@/hooks/useFormatters';

import type {SearchStatus} from '../useEmergencySearch';

const STATUS_ICONS = {
  searching: Radar,
  empty: SearchX,
  offline: WifiOff,
  failed: CloudOff,
};

interface SearchStatusViewProps {
  status: SearchStatus;
  radiusMeters: number;
}

export function SearchStatusView({
  status,
  radiusMeters,
}: SearchStatusViewProps) {
  const {t} = useTranslation(['guidance', 'common']);
  const queryClient = useQueryClient();
  const requestRetry = useSetAtom(requestRetryAtom);
  const distance = useFormatters().formatDistance(radiusMeters);
  const canRetry = status === 'offline' || status === 'failed';

  function retrySearch() {
    requestRetry();
    void queryClient.refetchQueries({type: 'active', stale: true});
  }

  return (
    <StatusView
      action={
        canRetry ? {label: t('common:retry'), onPress: retrySearch} : undefined
      }
      icon={STATUS_ICONS[status]}
      isBusy={status === 'searching'}
      message={t(`search.${status}.message`, {distance})}
      title={t(`search.${status}.title`, {distance})}
    />
  );
}
