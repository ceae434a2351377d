import {createContext, useContext} from 'react';

import type {Services} from '@/services/Services';

import type {ControlStore} from '../controls/PreviewControls';
import type {RouteSimulator} from '../controls/RouteSimulator';

export interface Simulator {
  store: ControlStore;
  routeSimulator: RouteSimulator;
  services: Services;
}

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext);
  if (!simulator) {
    throw new Error('useSimulator was called outside SimulatorContext');
  }
  return simulator;
}
