import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Funnel from 'lucide-react-native/icons/funnel';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {SkeletonRows} from '@/components/ui/SkeletonRows';

import type {MapResults} from '../useMapResults';
import {ListActions} from './ListActions';
import {LocationPromptActions} from './LocationPromptActions';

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
  const {t} = useTranslation('map');
  if (needsStartingPlace) {
    return (
      <ScreenBody>
        <EmptyState
          icon={MapPinOff}
          message={t('locationPrompt.message')}
          title={t('locationPrompt.title')}
        />
        <LocationPromptActions onLocate={onLocate} />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      {status ? (
        <EmptyState
          icon={STATUS_ICONS[status.kind]}
          message={t(`status.${status.kind}.message`)}
          title={t(`status.${status.kind}.title`)}>
          <Button
            label={t(`status.${status.kind}.action`)}
            variant="secondary"
            onPress={status.onAction}
          />
        </EmptyState>
      ) : (
        <SkeletonRows />
      )}
      {status && <ListActions className="justify-center" onLocate={onLocate} />}
    </ScreenBody>
  );
}
