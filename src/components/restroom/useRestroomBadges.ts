import {useAtomValue} from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Diamond from 'lucide-react-native/icons/diamond';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {isSocialDiscretionAtom} from '@/atoms/discretion';
import {needsAtom, userKeyAtom} from '@/atoms/profile';
import type {BadgeProps} from '@/components/ui/Badge';
import {useIsQueued} from '@/hooks/useIsQueued';
import type {Restroom} from '@/models/apiTypes';
import {isConfirmed, isListedOnly} from '@/models/attributes';
import {isReportedClosed, type PinLevel} from '@/models/confidence';
import {getKeyStatus} from '@/models/keyAccess';

export function useLevelBadge(level: PinLevel): BadgeProps {
  const {t} = useTranslation('restroom');
  const privacyIcon = useAtomValue(isSocialDiscretionAtom) ? Diamond : Lock;
  const icons = {
    green: Check,
    purple: privacyIcon,
    purpleOutlined: privacyIcon,
    blue: CircleQuestionMark,
    slate: Flag,
  };
  return {label: t(`level.${level}`), tone: level, icon: icons[level]};
}

/** What can keep the user out, which the pin's color does not say. */
export function useEntryBadges(restroom: Restroom): BadgeProps[] {
  const {t} = useTranslation('restroom');
  const nowMs = useAtomValue(nowMsAtom);
  const keyStatus = getKeyStatus(restroom, useAtomValue(userKeyAtom), nowMs);
  const {accessType, hasFee} = restroom;

  const badges: BadgeProps[] = [];
  if (isReportedClosed(restroom, nowMs)) {
    badges.push({label: t('reportedClosed'), tone: 'danger', icon: Ban});
  }
  if (keyStatus !== 'notNeeded') {
    badges.push({
      label: t(`keyStatus.${keyStatus}`),
      tone: 'warning',
      icon: KeyRound,
    });
  }
  if (accessType === 'customersOnly' || accessType === 'staffKeyRequired') {
    badges.push({label: t(`accessType.${accessType}`)});
  }
  if (hasFee) {
    badges.push({label: t('fee')});
  }
  return badges;
}

function useNeedsBadges(restroom: Restroom, level: PinLevel): BadgeProps[] {
  const {t} = useTranslation('restroom');
  const needs = useAtomValue(needsAtom);
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  if (isSocialDiscretion || level === 'green') {
    return [];
  }
  const confirmedCount = needs.filter(need =>
    isConfirmed(restroom, need),
  ).length;
  if (confirmedCount > 0 && confirmedCount < needs.length) {
    return [
      {label: t('needsConfirmed', {confirmedCount, needCount: needs.length})},
    ];
  }
  return isListedOnly(restroom, 'wheelchair')
    ? [{label: t('wheelchairListed')}]
    : [];
}

/** Every badge of a card or list row. */
export function useRestroomBadges(
  restroom: Restroom,
  level: PinLevel,
): BadgeProps[] {
  const {t} = useTranslation('restroom');
  const isQueued = useIsQueued(restroom);
  return [
    useLevelBadge(level),
    ...(isQueued ? [{label: t('waiting'), icon: Clock}] : []),
    ...useEntryBadges(restroom),
    ...useNeedsBadges(restroom, level),
  ];
}
