import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {isNeutralWordingAtom} from '@/atoms/discretion';
import {useServices} from '@/services/ServicesContext';

export function useAppSwitcherCover(): void {
  const {screenPrivacy} = useServices();
  const isDiscreet = useAtomValue(isNeutralWordingAtom);
  useEffect(
    () => screenPrivacy.setAppSwitcherCover(isDiscreet),
    [isDiscreet, screenPrivacy],
  );
}
