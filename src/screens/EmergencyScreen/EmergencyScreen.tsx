import {Guidance} from '@/components/guidance/Guidance';

import {SearchStatusView} from './components/SearchStatusView';
import {useEmergencySearch} from './useEmergencySearch';

export function EmergencyScreen() {
  const {selectCandidates, radiusMeters, status} = useEmergencySearch();
  return (
    <Guidance
      fallback={
        status && (
          <SearchStatusView radiusMeters={radiusMeters} status={status} />
        )
      }
      purpose="emergency"
      selectCandidates={selectCandidates}
    />
  );
}
