import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useContributionForm} from '@/components/form/useContributionForm';
import {useFormatters} from '@/hooks/useFormatters';
import {usePlusGate} from '@/hooks/usePlusGate';
import type {Restroom} from '@/models/apiTypes';
import {findPending} from '@/models/contributions';
import {
  ALWAYS_OPEN_SCHEDULE,
  findInvalidDay,
  isAllDay,
  toHoursRanges,
  toWeekSchedule,
  type WeekSchedule,
} from '@/models/weekSchedule';
import {contributionStateAtom} from '@/offline/contributionQueue';

interface HoursValues {
  isAlwaysOpen: boolean;
  /** Kept while `isAlwaysOpen`, so that switching back loses nothing. */
  schedule: WeekSchedule;
}

function useInitialValues({id, hours}: Restroom): HoursValues {
  const queuedEdit = findPending(
    useAtomValue(contributionStateAtom),
    'hours',
    id,
  );
  const schedule = toWeekSchedule(
    queuedEdit?.days ?? (hours?.hoursType === 'weekly' ? hours.days : []),
  );
  const isAlwaysOpen = schedule.every(isAllDay);
  return {isAlwaysOpen, schedule: isAlwaysOpen ? toWeekSchedule([]) : schedule};
}

export function useHoursForm(restroom: Restroom) {
  const {t} = useTranslation('hours');
  const navigation = useNavigation();
  const {formatWeekday} = useFormatters();
  const {runIfSubscriber} = usePlusGate();
  const {control, formState, handleSubmit} = useForm<HoursValues>({
    defaultValues: useInitialValues(restroom),
  });
  const form = useContributionForm({
    isDirty: formState.isDirty,
    acceptedMessage: t('sent'),
  });

  function validateSchedule(
    schedule: WeekSchedule,
    {isAlwaysOpen}: HoursValues,
  ): string | true {
    if (isAlwaysOpen) {
      return true;
    }
    const invalidDay = findInvalidDay(schedule);
    if (invalidDay !== undefined) {
      return t('error.invalidDay', {day: formatWeekday(invalidDay, 'long')});
    }
    return schedule.flat().length > 0 || t('error.noOpenDay');
  }

  const {field: alwaysOpenField} = useController({
    control,
    name: 'isAlwaysOpen',
    rules: {deps: 'schedule'},
  });
  const {field: scheduleField, fieldState} = useController({
    control,
    name: 'schedule',
    rules: {validate: validateSchedule},
  });
  const queueHours = handleSubmit(({isAlwaysOpen, schedule}) => {
    // An edit outranks every later import, so unchanged hours are not sent.
    if (!formState.isDirty) {
      navigation.goBack();
      return;
    }
    form.submitContribution(restroom, {
      kind: 'hours',
      days: toHoursRanges(isAlwaysOpen ? ALWAYS_OPEN_SCHEDULE : schedule),
    });
  });

  return {
    form,
    alwaysOpenField,
    scheduleField,
    errorMessage: fieldState.error?.message,
    submitHours: () => runIfSubscriber(() => void queueHours()),
  };
}
