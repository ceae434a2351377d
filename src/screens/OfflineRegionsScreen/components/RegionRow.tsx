import {useAtomValue, useSetAtom} from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {IconButton} from '@/components/ui/IconButton';
import {LinkRow} from '@/components/ui/LinkRow';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFormatters} from '@/hooks/useFormatters';
import {usePlusGate} from '@/hooks/usePlusGate';
import {DestructiveActionSheet} from '@/modals/DestructiveActionSheet';
import type {OfflineRegion} from '@/models/offlineRegion';
import {deleteRegionAtom, refreshRegionAtom} from '@/offline/regionActions';
import {joinForSpeech} from '@/utils/joinText';

import {RegionRowLayout} from './RegionRowLayout';

interface RegionRowProps {
  region: OfflineRegion;
  /** Its download ended while this screen was open. */
  isNew: boolean;
}

export function RegionRow({region, isNew}: RegionRowProps) {
  const {t} = useTranslation('regions');
  const {formatAge, formatMegabytes} = useFormatters();
  const {lockedBadge, runIfSubscriber} = usePlusGate();
  const nowMs = useAtomValue(nowMsAtom);
  const refreshRegion = useSetAtom(refreshRegionAtom);
  const deleteRegion = useSetAtom(deleteRegionAtom);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const name = region.name ?? t('unnamed');
  const summary = t('summary', {
    count: region.restroomCount,
    size: formatMegabytes(region.sizeBytes),
  });
  const savedText = t('saved', {
    age: formatAge(Date.parse(region.downloadedAt), nowMs),
  });
  useAnnouncement(isNew ? joinForSpeech([name, savedText]) : null);

  function requestRefresh() {
    setIsMenuOpen(false);
    runIfSubscriber(() => refreshRegion(region));
  }

  function requestDelete() {
    setIsMenuOpen(false);
    setIsConfirmingDelete(true);
  }

  return (
    <RegionRowLayout
      action={
        <IconButton
          accessibilityLabel={t('options', {name})}
          color="muted"
          icon={Ellipsis}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      name={name}
      thumbnailPath={region.basemap?.thumbnailPath}>
      <Text color="muted" variant="secondary">
        {`${summary}\n${savedText}`}
      </Text>
      <Sheet
        isOpen={isMenuOpen}
        subtitle={summary}
        title={name}
        onClose={() => setIsMenuOpen(false)}>
        <LinkRow
          badge={lockedBadge}
          icon={RefreshCw}
          title={t('refresh')}
          onPress={requestRefresh}
        />
        <LinkRow
          color="danger"
          icon={Trash}
          title={t('delete')}
          onPress={requestDelete}
        />
      </Sheet>
      <DestructiveActionSheet
        confirmLabel={t('deleteConfirm')}
        isOpen={isConfirmingDelete}
        message={t('deleteMessage')}
        title={t('deleteTitle', {name})}
        onClose={() => setIsConfirmingDelete(false)}
        onConfirm={() => deleteRegion(region.id)}
      />
    </RegionRowLayout>
  );
}
