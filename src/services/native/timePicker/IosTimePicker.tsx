import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {TimePickerProps} from '../../nativeViews';
import {PickerButton} from './PickerButton';
import {toPickerDate, toTime} from './pickerDate';

/** UIDatePicker is an inline view, so the modal and its buttons are drawn here. */
export function IosTimePicker({
  title,
  initialTime,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const [date, setDate] = useState(() => toPickerDate(initialTime));
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        className="absolute inset-0 bg-[black] opacity-55"
        onPress={() => onCancel()}
      />
      <View
        className="mt-auto items-center rounded-t-sheet bg-surface px-5 pt-5"
        style={{paddingBottom}}
        onAccessibilityEscape={onCancel}>
        <Text
          accessibilityRole="header"
          className="self-stretch font-bold text-title text-foreground">
          {title}
        </Text>
        <DateTimePicker
          display="spinner"
          mode="time"
          value={date}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
        <View className="mb-4 flex-row gap-2">
          <PickerButton label={cancelLabel} onPress={onCancel} />
          <PickerButton
            isPrimary
            label={confirmLabel}
            onPress={() => onConfirm(toTime(date))}
          />
        </View>
      </View>
    </Modal>
  );
}
