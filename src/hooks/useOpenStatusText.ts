import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {nowMsAtom} from '@/atoms/appState';
import type {Restroom} from '@/models/apiTypes';
import {getOpenStatus} from '@/models/hours';

import {useFormatters} from './useFormatters';

export function useOpenStatusText(restroom: Restroom): string {
  const {t} = useTranslation('restroom', {keyPrefix: 'openStatus'});
  const {formatShortTimeOfDay, formatWeekday} = useFormatters();
  return match(getOpenStatus(restroom, useAtomValue(nowMsAtom)))
    .with({kind: 'daylight'}, ({isOpen}) =>
      t(isOpen ? 'daylightOpen' : 'daylightClosed'),
    )
    .with({kind: 'openUntil', minuteOfDay: 0}, () => t('openUntilMidnight'))
    .with({kind: 'openUntil'}, {kind: 'opensToday'}, ({kind, minuteOfDay}) =>
      t(kind, {time: formatShortTimeOfDay(minuteOfDay)}),
    )
    .with({kind: 'opensLater'}, ({day, minuteOfDay}) =>
      t('opensLater', {
        day: formatWeekday(day, 'short'),
        time: formatShortTimeOfDay(minuteOfDay),
      }),
    )
    .with(
      {kind: 'unknown'},
      {kind: 'openAllDay'},
      {kind: 'closedAllWeek'},
      ({kind}) => t(kind),
    )
    .exhaustive();
}
