import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldError} from '@/components/form/FieldError';
import {Text} from '@/components/ui/Text';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';
import {
  canBeOvernight,
  type Period,
  type PeriodError,
  setPeriodTime,
} from '@/models/weekSchedule';
import {joinForSpeech} from '@/utils/joinText';

import {InlineSwitch} from './InlineSwitch';
import {ScheduleLine} from './ScheduleLine';
import {TimeField} from './TimeField';

interface PeriodFieldsProps {
  /** Names the period for screen readers and the time picker. */
  periodName: string;
  period: Period;
  error: PeriodError | undefined;
  leading: ReactNode;
  trailing: ReactNode;
  onChange: (period: Period) => void;
}

export function PeriodFields({
  periodName,
  period,
  error,
  leading,
  trailing,
  onChange,
}: PeriodFieldsProps) {
  const {t} = useTranslation('hours');
  const isStacked = useIsCompactLayout();
  return (
    <View>
      <ScheduleLine isStacked={isStacked} leading={leading} trailing={trailing}>
        <TimeField
          isInvalid={error === 'overlap'}
          label={t('opens', {day: periodName})}
          time={period.open}
          onChange={time => onChange(setPeriodTime(period, 'open', time))}
        />
        <View className="mx-1 h-px w-2 bg-foreground" />
        <TimeField
          isInvalid={error !== undefined}
          label={t('closes', {day: periodName})}
          time={period.close}
          onChange={time => onChange(setPeriodTime(period, 'close', time))}
        />
      </ScheduleLine>
      <FieldError message={error && t(`error.${error}`)} />
      {canBeOvernight(period) && (
        <InlineSwitch
          accessibilityLabel={joinForSpeech([t('overnight'), periodName])}
          isOn={period.overnight}
          onChange={overnight => onChange({...period, overnight})}>
          <Text className="flex-1">{t('overnight')}</Text>
        </InlineSwitch>
      )}
    </View>
  );
}
