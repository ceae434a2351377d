import type {TFunction} from 'i18next';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isNeutralWordingAtom} from '@/atoms/discretion';
import type {Attribute, AttributeTally, Restroom} from '@/models/apiTypes';
import {
  type AttributeState,
  findTally,
  getAttributeState,
} from '@/models/attributes';

/** Counts people, not weights. */
function describeVotes(
  t: TFunction<'detail'>,
  {yesCount, noCount}: AttributeTally,
  state: AttributeState,
): string {
  if (yesCount > 0 && noCount > 0) {
    return t('votes.mixed', {yesCount, noCount});
  }
  if (state === 'unknown') {
    return t(yesCount > 0 ? 'votes.singleYes' : 'votes.singleNo');
  }
  return yesCount > 0
    ? t('votes.yes', {count: yesCount})
    : t('votes.no', {count: noCount});
}

/** A source is named only when it is the only one, and when its name may be shown. */
function describeSource(
  t: TFunction<'detail'>,
  {sourceName}: Restroom,
  isNeutralWording: boolean,
): string {
  if (sourceName === null) {
    return t('listed.visitor');
  }
  return isNeutralWording || sourceName.includes(',')
    ? t('listed.publicSource')
    : sourceName;
}

/** The votes on an attribute and, while they decide nothing, what its source lists. One on each line. */
export function useAttributeEvidence(
  restroom: Restroom,
  attribute: Attribute,
): string {
  const {t} = useTranslation('detail');
  const isNeutralWording = useAtomValue(isNeutralWordingAtom);
  const state = getAttributeState(restroom, attribute);
  const tally = findTally(restroom, attribute);
  const isListed = restroom.listedAttributes[attribute];

  const lines = tally ? [describeVotes(t, tally, state)] : [];
  if (state === 'unknown' && isListed !== undefined) {
    lines.push(
      t(isListed ? 'listed.present' : 'listed.missing', {
        source: describeSource(t, restroom, isNeutralWording),
      }),
    );
  }
  return lines.length > 0 ? lines.join('\n') : t('votes.none');
}
