import {useEffect} from 'react';

import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useServices} from '@/services/ServicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const {keepAwake} = useServices();
  const shouldKeepAwake = useIsScreenActive() && isEnabled;
  useEffect(() => {
    if (!shouldKeepAwake) {
      return;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [keepAwake, shouldKeepAwake]);
}
