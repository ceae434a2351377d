import {useEffect, useState} from 'react';

import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import type {Coordinates} from '@/models/apiTypes';
import {getTrueHeading} from '@/models/guidance/compass';
import {useServices} from '@/services/ServicesContext';

/** Where the phone points, in degrees clockwise from true north. Null without a compass. */
export function useTrueHeading(position: Coordinates): number | null {
  const {heading} = useServices();
  const isActive = useIsScreenActive();
  const [magneticDegrees, setMagneticDegrees] = useState<number | null>(null);
  useEffect(
    () =>
      isActive ? heading.watchMagneticHeading(setMagneticDegrees) : undefined,
    [heading, isActive],
  );
  return magneticDegrees === null
    ? null
    : getTrueHeading(magneticDegrees, position);
}
