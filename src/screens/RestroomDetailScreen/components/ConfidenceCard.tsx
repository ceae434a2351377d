import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nowMsAtom} from '@/atoms/appState';
import {needsAtom} from '@/atoms/profile';
import {Pin} from '@/components/restroom/Pin';
import {Text} from '@/components/ui/Text';
import {TONES} from '@/components/ui/tones';
import {useFormatters} from '@/hooks/useFormatters';
import {getConfidenceLevel, getLastConfirmedAtMs} from '@/models/confidence';

import {useConfidenceExplanation} from '../useConfidenceExplanation';
import type {RevealableSectionProps} from './types';

export function ConfidenceCard({restroom, isRevealed}: RevealableSectionProps) {
  const {t} = useTranslation(['detail', 'restroom']);
  const {formatAge} = useFormatters();
  const nowMs = useAtomValue(nowMsAtom);
  const level = getConfidenceLevel(restroom, useAtomValue(needsAtom));
  const explanation = useConfidenceExplanation(restroom, level);
  const lastConfirmedAtMs = getLastConfirmedAtMs(restroom);
  const sentences = [
    ...(isRevealed ? explanation : []),
    ...(lastConfirmedAtMs === null
      ? []
      : [
          t('explanation.lastChecked', {
            age: formatAge(lastConfirmedAtMs, nowMs),
          }),
        ]),
  ];
  const {backgroundClass, color} = TONES[level];
  return (
    <View
      className={clsx(
        'mt-3.5 flex-row gap-3 rounded-button p-4',
        backgroundClass,
      )}>
      <Pin level={level} size={38} />
      <View className="flex-1 justify-center">
        <Text color={color} weight="semibold">
          {t(`restroom:level.${level}`)}
        </Text>
        {sentences.map(sentence => (
          <Text key={sentence} variant="secondary">
            {sentence}
          </Text>
        ))}
      </View>
    </View>
  );
}
