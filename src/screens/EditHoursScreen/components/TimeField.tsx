import {clsx} from 'clsx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useFormatters} from '@/hooks/useFormatters';
import {parseMinuteOfDay} from '@/models/localTime';
import {ALL_DAY_PERIOD} from '@/models/weekSchedule';
import {useServices} from '@/services/ServicesContext';
import {joinForSpeech} from '@/utils/joinText';

interface TimeFieldProps {
  label: string;
  /** `HH:MM`, up to 24:00. */
  time: string;
  isInvalid: boolean;
  onChange: (time: string) => void;
}

export function TimeField({label, time, isInvalid, onChange}: TimeFieldProps) {
  const {t} = useTranslation();
  const {TimePicker} = useServices();
  const {formatTimeOfDay} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeText = formatTimeOfDay(parseMinuteOfDay(time));
  return (
    <>
      <Touchable
        accessibilityLabel={joinForSpeech([label, timeText])}
        className={clsx(
          'min-h-12 flex-1 items-center justify-center self-stretch rounded-control',
          isInvalid ? 'border-2 border-danger' : 'border border-outline',
        )}
        onPress={() => setIsPickerOpen(true)}>
        <Text className="text-center">{timeText}</Text>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          cancelLabel={t('cancel')}
          confirmLabel={t('done')}
          initialTime={
            time === ALL_DAY_PERIOD.close ? ALL_DAY_PERIOD.open : time
          }
          title={label}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={pickedTime => {
            setIsPickerOpen(false);
            onChange(pickedTime);
          }}
        />
      )}
    </>
  );
}
