import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nowMsAtom} from '@/atoms/appState';
import {ListRow} from '@/components/ui/ListRow';
import {Sheet, type SheetControlProps} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/hooks/useFormatters';
import type {HoursRange} from '@/models/apiTypes';
import {DAYS_FROM_MONDAY, parseMinuteOfDay} from '@/models/localTime';

interface WeeklyHoursSheetProps extends SheetControlProps {
  ranges: HoursRange[];
  editedAt: string | null;
}

export function WeeklyHoursSheet({
  ranges,
  editedAt,
  ...sheetProps
}: WeeklyHoursSheetProps) {
  const {t} = useTranslation('detail', {keyPrefix: 'hours'});
  const {formatAge, formatShortTimeOfDay, formatWeekday} = useFormatters();
  const nowMs = useAtomValue(nowMsAtom);

  function formatRange({open, close, overnight}: HoursRange): string {
    if (open === '00:00' && close === '24:00') {
      return t('allDay');
    }
    return t(overnight ? 'overnightRange' : 'range', {
      open: formatShortTimeOfDay(parseMinuteOfDay(open)),
      close: formatShortTimeOfDay(parseMinuteOfDay(close)),
    });
  }

  function formatDay(day: number): string {
    const dayRanges = ranges.filter(range => range.day === day);
    return dayRanges.length > 0
      ? dayRanges.map(formatRange).join('\n')
      : t('closed');
  }

  return (
    <Sheet {...sheetProps} subtitle={t('localTime')} title={t('title')}>
      {DAYS_FROM_MONDAY.map(day => (
        <View key={day} accessible>
          <ListRow
            detail={<Text color="muted">{formatDay(day)}</Text>}
            title={formatWeekday(day, 'long')}
          />
        </View>
      ))}
      {editedAt !== null && (
        <Text className="mt-3" color="muted" variant="secondary">
          {t('edited', {age: formatAge(Date.parse(editedAt), nowMs)})}
        </Text>
      )}
    </Sheet>
  );
}
