import {useAtomValue, useSetAtom} from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFormatters} from '@/hooks/useFormatters';
import {usePlusGate} from '@/hooks/usePlusGate';
import type {RegionDownload} from '@/models/offlineRegion';
import {
  deleteRegionAtom,
  type DownloadProgress,
  downloadProgressAtom,
  pauseDownloadAtom,
  resumeDownloadAtom,
} from '@/offline/regionActions';

import {RegionRowLayout} from './RegionRowLayout';

const PROGRESS_AFTER_RESTART: DownloadProgress = {
  status: 'paused',
  fraction: 0,
};

export function DownloadRow({download}: {download: RegionDownload}) {
  const {t} = useTranslation('regions');
  const {formatMegabytes} = useFormatters();
  const {runIfSubscriber} = usePlusGate();
  const {id, estimatedBytes} = download;
  const {status, fraction} =
    useAtomValue(downloadProgressAtom)[id] ?? PROGRESS_AFTER_RESTART;
  const pauseDownload = useSetAtom(pauseDownloadAtom);
  const resumeDownload = useSetAtom(resumeDownloadAtom);
  const deleteRegion = useSetAtom(deleteRegionAtom);
  const name = download.name ?? t('unnamed');
  const isDownloading = status === 'downloading';
  const statusText = t(`progress.${status}`, {
    downloadedSize: formatMegabytes(fraction * estimatedBytes),
    size: formatMegabytes(estimatedBytes),
  });
  useAnnouncement(isDownloading ? null : statusText);

  const action = isDownloading ? (
    <IconButton
      accessibilityLabel={t('stop', {name})}
      color="muted"
      icon={X}
      onPress={() => pauseDownload(id)}
    />
  ) : (
    <IconButton
      accessibilityLabel={t('discard')}
      color="muted"
      icon={Trash}
      onPress={() => deleteRegion(id)}
    />
  );
  return (
    <RegionRowLayout action={action} name={name}>
      <Text
        color={status === 'interrupted' ? 'danger' : 'muted'}
        variant="secondary">
        {statusText}
      </Text>
      {isDownloading ? (
        <View className="mt-1.5 h-1.5 overflow-hidden rounded-full bg-divider">
          <View
            className="h-full rounded-full bg-brand"
            style={{width: `${fraction * 100}%`}}
          />
        </View>
      ) : (
        <Button
          isCompact
          className="mt-1.5 self-start"
          label={t('resume')}
          variant="secondary"
          onPress={() => runIfSubscriber(() => resumeDownload(download))}
        />
      )}
    </RegionRowLayout>
  );
}
