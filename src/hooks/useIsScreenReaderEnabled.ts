import {useEffect, useState} from 'react';

import {useServices} from '@/services/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const {screenReader} = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.watchEnabled(setIsEnabled), [screenReader]);
  return isEnabled;
}
