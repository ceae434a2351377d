import Copy from 'lucide-react-native/icons/copy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipField} from '@/components/form/ChipField';
import {Button} from '@/components/ui/Button';
import {useFormatters} from '@/hooks/useFormatters';
import {DAYS_FROM_MONDAY} from '@/models/localTime';
import {toggleItem} from '@/utils/toggleItem';

interface CopyHoursSectionProps {
  sourceDay: number;
  onCopy: (targetDays: number[]) => void;
}

export function CopyHoursSection({sourceDay, onCopy}: CopyHoursSectionProps) {
  const {t} = useTranslation('hours');
  const {formatWeekday} = useFormatters();
  const [selectedDays, setSelectedDays] = useState<number[]>([]);
  const otherDays = DAYS_FROM_MONDAY.filter(day => day !== sourceDay);
  const hasSelection = selectedDays.length > 0;
  return (
    <>
      <ChipField
        chipRole="checkbox"
        getOptionLabel={day => formatWeekday(day, 'long')}
        label={t('copyTo')}
        options={otherDays}
        selectedOptions={selectedDays}
        onPressOption={day => setSelectedDays(toggleItem(selectedDays, day))}
      />
      <Button
        className="mt-4"
        icon={Copy}
        label={
          hasSelection
            ? t('copy', {count: selectedDays.length})
            : t('copyToAll')
        }
        onPress={() => onCopy(hasSelection ? selectedDays : otherDays)}
      />
    </>
  );
}
