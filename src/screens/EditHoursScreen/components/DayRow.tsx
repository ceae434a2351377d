import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {getPeriodError, isAllDay, type Period} from '@/models/weekSchedule';

import {InlineSwitch} from './InlineSwitch';
import {PeriodFields} from './PeriodFields';
import {ScheduleLine} from './ScheduleLine';

interface DayRowProps {
  day: number;
  periods: Period[];
  /** What switching the day on gives it. */
  initialPeriods: Period[];
  onChange: (periods: Period[]) => void;
  onOpenOptions: () => void;
}

export function DayRow({
  day,
  periods,
  initialPeriods,
  onChange,
  onOpenOptions,
}: DayRowProps) {
  const {t} = useTranslation('hours');
  const {formatWeekday} = useFormatters();
  const dayName = formatWeekday(day, 'long');
  const isOpen = periods.length > 0;
  const optionsButton = (
    <IconButton
      accessibilityLabel={t('dayOptions', {day: dayName})}
      color="muted"
      icon={EllipsisVertical}
      onPress={onOpenOptions}
    />
  );
  const daySwitch = (
    <InlineSwitch
      accessibilityLabel={dayName}
      isOn={isOpen}
      onChange={isOn => onChange(isOn ? initialPeriods : [])}>
      <Text weight="semibold">{formatWeekday(day, 'short')}</Text>
    </InlineSwitch>
  );

  if (!isOpen || isAllDay(periods)) {
    return (
      <ScheduleLine leading={daySwitch} trailing={optionsButton}>
        <Text className="shrink" color={isOpen ? 'foreground' : 'muted'}>
          {t(isOpen ? 'allDay' : 'closed')}
        </Text>
      </ScheduleLine>
    );
  }

  return periods.map((period, index) => {
    const isFirst = index === 0;
    const periodName = isFirst
      ? dayName
      : t('laterPeriod', {day: dayName, number: index + 1});
    const earlierPeriods = periods.slice(0, index);
    const laterPeriods = periods.slice(index + 1);
    return (
      <PeriodFields
        key={index}
        error={getPeriodError(period, earlierPeriods)}
        leading={
          isFirst ? (
            daySwitch
          ) : (
            <Text color="muted" variant="secondary">
              {t('alsoOpen')}
            </Text>
          )
        }
        period={period}
        periodName={periodName}
        trailing={
          isFirst ? (
            optionsButton
          ) : (
            <IconButton
              accessibilityLabel={t('removePeriod', {period: periodName})}
              color="muted"
              icon={X}
              onPress={() => onChange([...earlierPeriods, ...laterPeriods])}
            />
          )
        }
        onChange={changed =>
          onChange([...earlierPeriods, changed, ...laterPeriods])
        }
      />
    );
  });
}
