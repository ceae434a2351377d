import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {isForegroundAtom} from '@/atoms/appState';
import {startConnectivityMonitor} from '@/offline/connectivityMonitor';
import {startFailedQueryRetries} from '@/offline/failedQueryRetries';

export function useConnectivityMonitor(): void {
  const store = useStore();
  const queryClient = useQueryClient();
  const isForeground = useAtomValue(isForegroundAtom);
  useEffect(() => startConnectivityMonitor(store), [store]);
  useEffect(() => startFailedQueryRetries(queryClient), [queryClient]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
}
