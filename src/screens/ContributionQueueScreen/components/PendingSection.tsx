import {useAtomValue} from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/connectivity';
import {Notice} from '@/components/ui/Notice';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {Contribution} from '@/models/contributions';

import {ContributionRow} from './ContributionRow';

interface PendingSectionProps {
  contributions: readonly Contribution[];
  isSending: boolean;
}

export function PendingSection({
  contributions,
  isSending,
}: PendingSectionProps) {
  const {t} = useTranslation('contributions', {keyPrefix: 'queue'});
  const isOnline = useAtomValue(isOnlineAtom);
  useAnnouncement(isOnline ? null : t('offline'));
  // The sending order changes with each failure, and the rows must not.
  const oldestFirst = [...contributions].sort(
    (first, second) => first.createdAtMs - second.createdAtMs,
  );
  return (
    <>
      <SectionHeading title={t('pendingHeading')} />
      {isOnline ? (
        <Notice
          className="mb-1 mt-3"
          icon={RefreshCw}
          message={t(isSending ? 'sending' : 'retrying')}
          tone="brand"
        />
      ) : (
        <Notice
          className="mb-1 mt-3"
          icon={WifiOff}
          message={t('offline')}
          tone="warning"
        />
      )}
      {oldestFirst.map(contribution => (
        <ContributionRow key={contribution.id} contribution={contribution} />
      ))}
    </>
  );
}
