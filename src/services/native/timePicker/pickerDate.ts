import dayjs from 'dayjs';

import {parseMinuteOfDay} from '@/models/localTime';

/** The pickers take a local date. This one has no daylight-saving change, so every `HH:MM` exists on it. */
export function toPickerDate(time: string): Date {
  return new Date(2024, 0, 15, 0, parseMinuteOfDay(time));
}

export function toTime(pickerDate: Date): string {
  return dayjs(pickerDate).format('HH:mm');
}
