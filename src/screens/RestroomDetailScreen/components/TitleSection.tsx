import {useTranslation} from 'react-i18next';

import {SummaryLine} from '@/components/restroom/SummaryLine';
import {Text} from '@/components/ui/Text';
import {useRestroomName} from '@/hooks/useRestroomName';
import {joinForDisplay} from '@/utils/joinText';

import type {RevealableSectionProps} from './types';

export function TitleSection({restroom, isRevealed}: RevealableSectionProps) {
  const {t} = useTranslation('restroom');
  const name = useRestroomName(restroom, isRevealed);
  const {roomType, entranceInstructions} = restroom;
  const summary = joinForDisplay([
    t(`roomType.${roomType}`),
    entranceInstructions,
  ]);
  return (
    <>
      <Text accessibilityRole="header" variant="title">
        {name}
      </Text>
      <SummaryLine
        destination={restroom}
        summary={isRevealed ? summary : ''}
        variant="body"
      />
    </>
  );
}
