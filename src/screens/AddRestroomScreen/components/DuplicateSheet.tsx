import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {needsAtom} from '@/atoms/profile';
import {Pin} from '@/components/restroom/Pin';
import {useRestroomBadges} from '@/components/restroom/useRestroomBadges';
import {BadgeRow} from '@/components/ui/BadgeRow';
import {Button} from '@/components/ui/Button';
import {Sheet, type SheetControlProps} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {useRestroomName} from '@/hooks/useRestroomName';
import {useRestroomSummary} from '@/hooks/useRestroomSummary';
import type {Coordinates, Restroom} from '@/models/apiTypes';
import {getConfidenceLevel} from '@/models/confidence';
import {getDistanceMeters} from '@/models/geometry';

const PIN_SIZE_PT = 40;

interface DuplicateSheetProps extends SheetControlProps {
  restroom: Restroom;
  pinPosition: Coordinates;
  onOpenRestroom: (restroom: Restroom) => void;
}

export function DuplicateSheet({
  isOpen,
  onClose,
  restroom,
  pinPosition,
  onOpenRestroom,
}: DuplicateSheetProps) {
  const {t} = useTranslation('contributions', {keyPrefix: 'add.duplicate'});
  const {formatDistance} = useFormatters();
  const level = getConfidenceLevel(restroom, useAtomValue(needsAtom));
  const name = useRestroomName(restroom);
  const summary = useRestroomSummary(restroom);
  const badges = useRestroomBadges(restroom, level);
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <Text color="muted">
        {t('message', {
          distance: formatDistance(getDistanceMeters(pinPosition, restroom)),
        })}
      </Text>
      <View className="mt-4 flex-row gap-3 rounded-card border border-divider p-4">
        <Pin level={level} size={PIN_SIZE_PT} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text className="mb-2" color="muted" variant="secondary">
            {summary}
          </Text>
          <BadgeRow badges={badges} />
        </View>
      </View>
      <Button
        className="mt-5"
        label={t('open')}
        onPress={() => onOpenRestroom(restroom)}
      />
      <Button
        className="mt-2"
        label={t('movePin')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
