import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSocialDiscretionAtom} from '@/atoms/discretion';
import type {Restroom} from '@/models/apiTypes';

const NEUTRAL_CODE_LENGTH = 3;

/** In Social Discretion Mode this is a neutral label, unless the user chose to reveal the details. */
export function useRestroomName(
  {id, name}: Pick<Restroom, 'id' | 'name'>,
  isRevealed = false,
): string {
  const {t} = useTranslation('restroom');
  const isConcealed = useAtomValue(isSocialDiscretionAtom) && !isRevealed;
  return isConcealed
    ? t('neutralName', {code: id.slice(-NEUTRAL_CODE_LENGTH).toUpperCase()})
    : (name ?? t('unnamed'));
}
