import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {needsAtom} from '@/atoms/profile';
import type {Restroom} from '@/models/apiTypes';
import {ATTRIBUTES, getAttributeState} from '@/models/attributes';
import type {ConfidenceLevel} from '@/models/confidence';

/** The sentences that say why the pin has this color for this user. */
export function useConfidenceExplanation(
  restroom: Restroom,
  level: ConfidenceLevel,
): string[] {
  const {t} = useTranslation(['detail', 'restroom']);
  const needs = useAtomValue(needsAtom);

  function describeNeeds(state: 'absent' | 'unknown'): string[] {
    const names = ATTRIBUTES.filter(
      attribute =>
        needs.includes(attribute) &&
        getAttributeState(restroom, attribute) === state,
    ).map(attribute => t(`restroom:attribute.${attribute}.name`).toLowerCase());
    return names.length > 0
      ? [t(`explanation.${state}Needs`, {needs: names.join(', ')})]
      : [];
  }

  const isShared = getAttributeState(restroom, 'singleOccupancy') === 'absent';
  return match(level)
    .with('green', () => [
      t(
        needs.length > 0
          ? 'explanation.green'
          : 'explanation.greenWithoutNeeds',
      ),
    ])
    .with('purple', () => [
      t('explanation.purple'),
      ...describeNeeds('absent'),
      ...describeNeeds('unknown'),
    ])
    .with('purpleOutlined', () => [
      t('explanation.purpleOutlined'),
      ...describeNeeds('absent'),
    ])
    .with('blue', () => [
      t(isShared ? 'explanation.blueShared' : 'explanation.blue'),
      ...describeNeeds('absent'),
    ])
    .exhaustive();
}
