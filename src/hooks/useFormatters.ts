import {useAtomValue} from 'jotai';

import {formattersAtom} from '@/atoms/localization';

export function useFormatters() {
  return useAtomValue(formattersAtom);
}
