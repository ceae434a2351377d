import {useState} from 'react';
import {View} from 'react-native';

import {DAYS_FROM_MONDAY} from '@/models/localTime';
import {
  getInitialPeriods,
  type Period,
  setDayPeriods,
  type WeekSchedule,
} from '@/models/weekSchedule';

import {DayOptionsSheet} from './DayOptionsSheet';
import {DayRow} from './DayRow';

interface WeekEditorProps {
  schedule: WeekSchedule;
  onChange: (schedule: WeekSchedule) => void;
}

export function WeekEditor({schedule, onChange}: WeekEditorProps) {
  // The day outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({day: 0, isOpen: false});
  const setPeriods = (days: number[], periods: Period[]) =>
    onChange(setDayPeriods(schedule, days, periods));
  return (
    <View className="mt-2">
      {DAYS_FROM_MONDAY.map(day => (
        <View key={day} className="gap-2 border-b border-divider py-2.5">
          <DayRow
            day={day}
            initialPeriods={getInitialPeriods(schedule, day)}
            periods={schedule[day] ?? []}
            onChange={periods => setPeriods([day], periods)}
            onOpenOptions={() => setSheet({day, isOpen: true})}
          />
        </View>
      ))}
      <DayOptionsSheet
        {...sheet}
        periods={schedule[sheet.day] ?? []}
        onClose={() => setSheet(current => ({...current, isOpen: false}))}
        onSetPeriods={setPeriods}
      />
    </View>
  );
}
