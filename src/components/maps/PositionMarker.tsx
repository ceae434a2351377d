import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {positionAtom} from '@/atoms/location';
import {useIsFixStale} from '@/hooks/useIsFixStale';
import {type PositionFix, toCoordinates} from '@/models/geometry';
import {SHADOWS} from '@/theme/tokens';

import {CenteredMarker, MARKER_Z_INDEXES} from './CenteredMarker';

const HALO_SIZE_PT = 52;

function FixMarker({fix}: {fix: PositionFix}) {
  const {t} = useTranslation();
  const isStale = useIsFixStale(fix);
  const colorClass = isStale ? 'bg-outline' : 'bg-position';
  return (
    <CenteredMarker
      accessibilityLabel={t(isStale ? 'lastKnownPosition' : 'yourPosition')}
      appearanceKey={colorClass}
      coordinates={toCoordinates(fix)}
      size={HALO_SIZE_PT}
      zIndex={MARKER_Z_INDEXES.position}>
      <View
        className={clsx('absolute inset-0 rounded-full opacity-20', colorClass)}
      />
      <View
        className={clsx(
          'h-4.5 w-4.5 rounded-full border-[3px] border-white',
          colorClass,
        )}
        style={SHADOWS.pin}
      />
    </CenteredMarker>
  );
}

/** The "you are here" dot, which turns gray when its fix is stale. */
export function PositionMarker() {
  const position = useAtomValue(positionAtom);
  return position && <FixMarker fix={position} />;
}
