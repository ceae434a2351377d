import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/form/SwitchRow';
import {LinkRow} from '@/components/ui/LinkRow';
import {Sheet, type SheetControlProps} from '@/components/ui/Sheet';
import {useFormatters} from '@/hooks/useFormatters';
import {
  addPeriod,
  ALL_DAY_PERIOD,
  canAddPeriod,
  DEFAULT_PERIOD,
  isAllDay,
  type Period,
} from '@/models/weekSchedule';

import {CopyHoursSection} from './CopyHoursSection';

interface DayOptionsSheetProps extends SheetControlProps {
  day: number;
  periods: Period[];
  onSetPeriods: (days: number[], periods: Period[]) => void;
}

export function DayOptionsSheet({
  isOpen,
  onClose,
  day,
  periods,
  onSetPeriods,
}: DayOptionsSheetProps) {
  const {t} = useTranslation('hours');
  const {formatWeekday} = useFormatters();

  function applyAndClose(days: number[], newPeriods: Period[]): void {
    onSetPeriods(days, newPeriods);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={formatWeekday(day, 'long')} onClose={onClose}>
      <SwitchRow
        icon={Clock}
        isOn={isAllDay(periods)}
        title={t('allDay')}
        onChange={isOn =>
          onSetPeriods([day], [isOn ? ALL_DAY_PERIOD : DEFAULT_PERIOD])
        }
      />
      {canAddPeriod(periods) && (
        <LinkRow
          description={t('addPeriodDescription')}
          icon={Plus}
          title={t('addPeriod')}
          onPress={() => applyAndClose([day], addPeriod(periods))}
        />
      )}
      <CopyHoursSection
        key={day}
        sourceDay={day}
        onCopy={targetDays => applyAndClose(targetDays, periods)}
      />
    </Sheet>
  );
}
