import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSocialDiscretionAtom} from '@/atoms/discretion';
import type {Restroom} from '@/models/apiTypes';
import {joinForDisplay} from '@/utils/joinText';

import {useOpenStatusText} from './useOpenStatusText';

/** Such as "Single room · Open until 6 pm". */
export function useRestroomSummary(restroom: Restroom): string {
  const {t} = useTranslation('restroom');
  const showsRoomType =
    !useAtomValue(isSocialDiscretionAtom) && restroom.roomType !== 'unknown';
  return joinForDisplay([
    showsRoomType && t(`roomType.${restroom.roomType}`),
    useOpenStatusText(restroom),
  ]);
}
