import dayjs from 'dayjs';
import type {i18n as I18n} from 'i18next';

import type {UnitSystem} from '@/models/languages';
import {MINUTES_PER_HOUR, MS_PER_MINUTE} from '@/models/localTime';

const DISTANCE_UNITS = {
  metric: {
    short: 'meters',
    metersPerShort: 1,
    long: 'kilometers',
    metersPerLong: 1000,
  },
  imperial: {
    short: 'feet',
    metersPerShort: 0.3048,
    long: 'miles',
    metersPerLong: 1609.344,
  },
} as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const SHORT_UNIT_STEP = 10;
const SHORT_UNIT_LIMIT = 1000;

interface FormatterOptions {
  i18n: I18n;
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
}

export function createFormatters({
  i18n,
  unitSystem,
  uses24HourClock,
}: FormatterOptions) {
  const {language, t} = i18n;
  const hourOptions = {
    hour: 'numeric',
    hourCycle: uses24HourClock || language === 'fr-CA' ? 'h23' : 'h12',
  } as const;
  const createUtcFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, {...options, timeZone: 'UTC'});
  const hourFormat = createUtcFormat(hourOptions);
  const hourMinuteFormat = createUtcFormat({...hourOptions, minute: '2-digit'});
  const weekdayFormats = {
    short: createUtcFormat({weekday: 'short'}),
    long: createUtcFormat({weekday: 'long'}),
  };
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });

  /** One decimal place below 10, and none above. */
  function formatNumber(value: number): string {
    return numberFormat.format(value < 10 ? value : Math.round(value));
  }

  function formatDistance(meters: number): string {
    const units = DISTANCE_UNITS[unitSystem];
    const shortValue =
      Math.max(1, Math.round(meters / units.metersPerShort / SHORT_UNIT_STEP)) *
      SHORT_UNIT_STEP;
    return shortValue < SHORT_UNIT_LIMIT
      ? t(`units.${units.short}`, {value: shortValue})
      : t(`units.${units.long}`, {
          value: formatNumber(meters / units.metersPerLong),
        });
  }

  /** The number alone, since a message may give two sizes one unit. */
  function formatMegabytes(bytes: number): string {
    return formatNumber(Math.ceil((bytes / BYTES_PER_MEGABYTE) * 10) / 10);
  }

  function formatDuration(seconds: number): string {
    const totalMinutes = Math.max(1, Math.round(seconds / 60));
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return hours > 0
      ? t('units.hoursMinutes', {hours, minutes})
      : t('units.minutes', {minutes});
  }

  /** Such as "6:00 pm". */
  function formatTimeOfDay(minuteOfDay: number): string {
    return hourMinuteFormat.format(minuteOfDay * MS_PER_MINUTE);
  }

  /** Such as "6 pm" or "6:30 pm". */
  function formatShortTimeOfDay(minuteOfDay: number): string {
    const omitsMinutes =
      hourOptions.hourCycle === 'h12' && minuteOfDay % MINUTES_PER_HOUR === 0;
    return omitsMinutes
      ? hourFormat.format(minuteOfDay * MS_PER_MINUTE)
      : formatTimeOfDay(minuteOfDay);
  }

  /** The time of day at `timestampMs` in the phone's time zone. */
  function formatClockTime(timestampMs: number): string {
    const time = dayjs(timestampMs);
    return formatTimeOfDay(time.hour() * MINUTES_PER_HOUR + time.minute());
  }

  function formatDate(timestampMs: number): string {
    return new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }).format(timestampMs);
  }

  /** Capitalized, as a title. Inside a sentence, a message can use `{{day, lowercase}}`. */
  function formatWeekday(day: number, length: 'short' | 'long'): string {
    // 1 January 2023 was a Sunday, which is day 0.
    const name = weekdayFormats[length].format(Date.UTC(2023, 0, 1 + day));
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

  /** Such as "today" or "3 weeks ago". */
  function formatAge(timestampMs: number, nowMs: number): string {
    for (const unit of ['year', 'month', 'week', 'day'] as const) {
      const count = dayjs(nowMs).diff(timestampMs, unit);
      if (count > 0) {
        return t(`age.${unit}`, {count});
      }
    }
    return t('age.today');
  }

  return {
    formatAge,
    formatClockTime,
    formatDate,
    formatDistance,
    formatDuration,
    formatMegabytes,
    formatShortTimeOfDay,
    formatTimeOfDay,
    formatWeekday,
  };
}
