import {useAtomValue} from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {Notice} from '@/components/ui/Notice';
import {useIsQueued} from '@/hooks/useIsQueued';
import type {Restroom} from '@/models/apiTypes';
import {isReportedClosed} from '@/models/confidence';
import {findPending} from '@/models/contributions';
import {contributionStateAtom} from '@/offline/contributionQueue';

export function StatusNotices({restroom}: {restroom: Restroom}) {
  const {t} = useTranslation(['detail', 'restroom']);
  const nowMs = useAtomValue(nowMsAtom);
  const isQueued = useIsQueued(restroom);
  const pendingConfirmation = findPending(
    useAtomValue(contributionStateAtom),
    'confirmation',
    restroom.id,
  );
  return (
    <>
      {isReportedClosed(restroom, nowMs) && (
        <Notice
          className="mt-3.5"
          icon={Ban}
          message={t('reportedClosed')}
          title={t('restroom:reportedClosed')}
          tone="danger"
        />
      )}
      {(isQueued || pendingConfirmation) && (
        <Notice
          className="mt-3.5"
          icon={Clock}
          message={t(isQueued ? 'waiting' : 'answersWaiting')}
          title={t('restroom:waiting')}
        />
      )}
    </>
  );
}
