import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Move from 'lucide-react-native/icons/move';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RadioRow} from '@/components/form/RadioRow';
import type {ClosedReportReason} from '@/models/apiTypes';
import {CLOSED_REPORT_REASONS} from '@/models/contributions';

const REASON_ICONS = {
  closed: Ban,
  removed: MapPinOff,
  wrongPosition: Move,
  wrongDetails: PencilLine,
  duplicate: Copy,
};

export interface ReportValues {
  reason: ClosedReportReason;
}

export function ReasonField({control}: {control: Control<ReportValues>}) {
  const {t} = useTranslation('contributions', {keyPrefix: 'report'});
  const {field} = useController({
    control,
    name: 'reason',
    rules: {required: t('reasonRequired')},
  });
  return (
    <View
      accessibilityLabel={t('question')}
      accessibilityRole="radiogroup"
      className="mt-3">
      {CLOSED_REPORT_REASONS.map(reason => (
        <RadioRow
          key={reason}
          isProminent
          description={t(`reason.${reason}.description`)}
          icon={REASON_ICONS[reason]}
          isSelected={field.value === reason}
          title={t(`reason.${reason}.title`)}
          onSelect={() => field.onChange(reason)}
        />
      ))}
    </View>
  );
}
