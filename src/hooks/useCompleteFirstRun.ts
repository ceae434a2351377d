import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import {hasCompletedFirstRunAtom} from '@/atoms/profile';

import {useLocationAccess} from './useLocationAccess';

/** Returns a function that opens the map and asks for the location, now that the privacy note has been shown. */
export function useCompleteFirstRun(): () => void {
  const navigation = useNavigation();
  const setHasCompletedFirstRun = useSetAtom(hasCompletedFirstRunAtom);
  const {requestAccess} = useLocationAccess();
  return () => {
    setHasCompletedFirstRun(true);
    navigation.reset({routes: [{name: 'Map'}]});
    requestAccess();
  };
}
