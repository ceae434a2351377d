import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Funnel from 'lucide-react-native/icons/funnel';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {SkeletonRows} from '@/components/ui/SkeletonRows';

import type {MapResults} from '../useMapResults';
import {LocationPromptCard} from './LocationPromptCard';

const STATUS_ICONS = {
  zoomedOut: ZoomIn,
  error: CloudAlert,
  filtered: Funnel,
  empty: MapPinned,
  notSaved: WifiOff,
};

interface ListEmptyStateProps {
  results: MapResults;
  onLocate: () => void;
}

export function ListEmptyState({
  results: {status, needsStartingPlace},
  onLocate,
}: ListEmptyStateProps) {
  const {t} = useTranslation('map', {keyPrefix: 'status'});
  if (needsStartingPlace) {
    return <LocationPromptCard onLocate={onLocate} />;
  }
  return (
    <ScreenBody>
      {status ? (
        <EmptyState
          icon={STATUS_ICONS[status.kind]}
          message={t(`${status.kind}.message`)}
          title={t(`${status.kind}.title`)}>
          <Button
            label={t(`${status.kind}.action`)}
            variant="secondary"
            onPress={status.onAction}
          />
        </EmptyState>
      ) : (
        <SkeletonRows />
      )}
    </ScreenBody>
  );
}
