import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {uses24HourClock} from 'react-native-localize';

import type {TimePickerProps} from '../../nativeViews';
import {toPickerDate, toTime} from './pickerDate';

/** Uses the imperative API, because the library's component resets the dialog whenever a callback changes. */
export function AndroidTimePicker({
  initialTime,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toTime(date)));
  const cancelDialog = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(initialTime),
      is24Hour: uses24HourClock(),
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}
