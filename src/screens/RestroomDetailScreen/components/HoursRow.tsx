import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LinkRow} from '@/components/ui/LinkRow';
import {ListRow} from '@/components/ui/ListRow';
import {useOpenStatusText} from '@/hooks/useOpenStatusText';

import type {RevealableSectionProps} from './types';
import {WeeklyHoursSheet} from './WeeklyHoursSheet';

export function HoursRow({restroom, isRevealed}: RevealableSectionProps) {
  const {t} = useTranslation('detail');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {hours, hoursNote} = restroom;
  const content = {
    icon: Clock,
    title: useOpenStatusText(restroom),
    description:
      isRevealed && hoursNote ? t('hours.note', {note: hoursNote}) : undefined,
  };
  if (hours?.hoursType !== 'weekly') {
    return <ListRow {...content} />;
  }
  return (
    <>
      <LinkRow
        {...content}
        value={t('hours.all')}
        onPress={() => setIsSheetOpen(true)}
      />
      <WeeklyHoursSheet
        editedAt={hours.editedAt}
        isOpen={isSheetOpen}
        ranges={hours.days}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
