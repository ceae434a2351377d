import {useAtomValue} from 'jotai';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  offlineRegionsAtom,
  regionDownloadsAtom,
  usedRegionSlotCountAtom,
} from '@/atoms/offlineRegions';
import {isSubscriberAtom} from '@/atoms/subscription';
import {EmptyState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Page} from '@/components/ui/Page';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {MAX_REGION_COUNT} from '@/models/offlineRegion';
import {isDiskFullAtom} from '@/offline/regionActions';

import {DownloadRow} from './components/DownloadRow';
import {RegionRow} from './components/RegionRow';
import {RegionsAction} from './components/RegionsAction';

export function OfflineRegionsScreen() {
  const {t} = useTranslation(['regions', 'settings', 'subscription']);
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const isDiskFull = useAtomValue(isDiskFullAtom);
  const usedCount = useAtomValue(usedRegionSlotCountAtom);
  const downloads = useAtomValue(regionDownloadsAtom);
  const regions = useAtomValue(offlineRegionsAtom).filter(
    ({id}) => !downloads.some(download => download.replacedRegionId === id),
  );
  const [initialRegionIds] = useState(() => regions.map(({id}) => id));
  useAnnouncement(isDiskFull ? t('diskFull.title') : null);
  return (
    <Page footer={<RegionsAction />} title={t('settings:offlineRegions')}>
      {isDiskFull && (
        <Notice
          className="mb-3"
          icon={HardDrive}
          message={t('diskFull.message')}
          title={t('diskFull.title')}
          tone="danger"
        />
      )}
      {usedCount > 0 && !isSubscriber && (
        <Notice
          className="mb-3"
          icon={CalendarX}
          message={t('subscription:lapsed.message')}
          title={t('subscription:lapsed.title')}
          tone="warning"
        />
      )}
      {usedCount > 0 ? (
        <Text color="muted">
          {t('introduction', {usedCount, maxCount: MAX_REGION_COUNT})}
        </Text>
      ) : (
        <EmptyState
          icon={CloudDownload}
          message={t('empty.message', {maxCount: MAX_REGION_COUNT})}
          title={t('empty.title')}
        />
      )}
      {downloads.map(download => (
        <DownloadRow key={download.id} download={download} />
      ))}
      {regions.map(region => (
        <RegionRow
          key={region.id}
          isNew={!initialRegionIds.includes(region.id)}
          region={region}
        />
      ))}
    </Page>
  );
}
