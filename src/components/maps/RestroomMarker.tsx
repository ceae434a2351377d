import {useAtomValue} from 'jotai';
import {memo} from 'react';

import {nowMsAtom} from '@/atoms/appState';
import {isSocialDiscretionAtom} from '@/atoms/discretion';
import {Pin} from '@/components/restroom/Pin';
import {useRestroomBadges} from '@/components/restroom/useRestroomBadges';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {Restroom} from '@/models/apiTypes';
import type {PinLevel} from '@/models/confidence';
import {toCoordinates} from '@/models/geometry';
import {getRequiredKey} from '@/models/keyAccess';
import {joinForSpeech} from '@/utils/joinText';

import {CenteredMarker, MARKER_Z_INDEXES} from './CenteredMarker';

const PIN_SIZES_PT = {
  blue: 30,
  purpleOutlined: 34,
  purple: 34,
  green: 34,
  slate: 48,
  selected: 48,
};

/** Room for the key badge and shadow. It also brings the smallest pin's touch target to 48 pt. */
const PIN_MARGIN_PT = 9;

interface RestroomMarkerProps {
  restroom: Restroom;
  level: PinLevel;
  isSelected?: boolean;
  onPress?: (restroom: Restroom) => void;
}

export const RestroomMarker = memo(function RestroomMarker({
  restroom,
  level,
  isSelected,
  onPress,
}: RestroomMarkerProps) {
  const name = useRestroomName(restroom);
  const badges = useRestroomBadges(restroom, level);
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const hasKeyBadge =
    getRequiredKey(restroom, useAtomValue(nowMsAtom)) !== 'none';
  const prominence = isSelected ? 'selected' : level;
  const size = PIN_SIZES_PT[prominence];
  return (
    <CenteredMarker
      accessibilityLabel={joinForSpeech([
        name,
        ...badges.map(badge => badge.label),
      ])}
      appearanceKey={[level, size, hasKeyBadge, isSocialDiscretion].join()}
      coordinates={toCoordinates(restroom)}
      size={size + 2 * PIN_MARGIN_PT}
      zIndex={MARKER_Z_INDEXES[prominence]}
      onPress={onPress && (() => onPress(restroom))}>
      <Pin hasKeyBadge={hasKeyBadge} level={level} size={size} />
    </CenteredMarker>
  );
});
