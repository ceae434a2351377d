import {TextInput} from 'react-native';

import type {TimePickerProps} from '@/services/nativeViews';

/** Entering `HH:MM` in the field labeled `title` confirms that time. */
export function FakeTimePicker({
  title,
  initialTime,
  onConfirm,
}: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={title}
      defaultValue={initialTime}
      onChangeText={onConfirm}
    />
  );
}
