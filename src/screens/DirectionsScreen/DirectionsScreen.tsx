import {useCallback} from 'react';

import {Guidance} from '@/components/guidance/Guidance';
import type {ScreenProps} from '@/navigation/types';

export function DirectionsScreen({route}: ScreenProps<'Directions'>) {
  const {restroom} = route.params;
  const selectCandidates = useCallback(() => [restroom], [restroom]);
  return <Guidance purpose="directions" selectCandidates={selectCandidates} />;
}
