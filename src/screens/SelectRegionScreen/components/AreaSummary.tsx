import {useNavigation} from '@react-navigation/native';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/connectivity';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFormatters} from '@/hooks/useFormatters';
import {expandToCells, getCellsInBounds} from '@/models/cells';
import type {Bounds} from '@/models/geometry';
import {MAX_REGION_CELL_COUNT} from '@/models/offlineRegion';
import {startDownloadAtom} from '@/offline/regionActions';
import {useServices} from '@/services/ServicesContext';
import {joinForSpeech} from '@/utils/joinText';

export function AreaSummary({bounds}: {bounds: Bounds}) {
  const {t} = useTranslation('regions');
  const navigation = useNavigation();
  const {apiClient} = useServices();
  const {formatMegabytes} = useFormatters();
  const isOnline = useAtomValue(isOnlineAtom);
  const startDownload = useSetAtom(startDownloadAtom);
  const cells = getCellsInBounds(bounds, MAX_REGION_CELL_COUNT);
  const {data: region, errorUpdateCount} = useQuery({
    queryKey: ['region', cells],
    queryFn: cells
      ? ({signal}) => apiClient.getRegion(cells, signal)
      : skipToken,
    // An answer holds every restroom of the area, and each pan asks for another.
    gcTime: 0,
  });

  function describeState(state: 'tooLarge' | 'offline' | 'error' | 'loading') {
    return {
      title: t(`selection.${state}.title`),
      message: t(`selection.${state}.message`),
    };
  }

  function describeArea() {
    if (!isOnline || !cells) {
      return describeState(isOnline ? 'tooLarge' : 'offline');
    }
    if (!region) {
      return describeState(errorUpdateCount > 0 ? 'error' : 'loading');
    }
    return {
      title: region.name ?? t('unnamed'),
      message: t('selection.estimate', {
        count: region.restrooms.length,
        size: formatMegabytes(region.estimatedBytes),
      }),
    };
  }

  function downloadArea() {
    if (region && cells) {
      startDownload({
        name: region.name,
        bbox: expandToCells(bounds),
        cells,
        estimatedBytes: region.estimatedBytes,
        replacedRegionId: null,
      });
      navigation.goBack();
    }
  }

  const {title, message} = describeArea();
  useAnnouncement(joinForSpeech([title, message]));
  return (
    <>
      <Text accessibilityRole="header" variant="heading">
        {title}
      </Text>
      <Text color="muted" variant="secondary">
        {region?.tiles.length === 0
          ? `${message}\n${t('selection.noStreets')}`
          : message}
      </Text>
      <Button
        className="mt-3"
        icon={CloudDownload}
        isDisabled={!region || !isOnline}
        label={t('selection.download')}
        onPress={downloadArea}
      />
    </>
  );
}
