import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {useFormatters} from '@/hooks/useFormatters';

interface CooldownStateProps {
  nextAllowedAtMs: number;
  nowMs: number;
}

export function CooldownState({nextAllowedAtMs, nowMs}: CooldownStateProps) {
  const {t} = useTranslation(['contributions', 'common']);
  const navigation = useNavigation();
  const {formatClockTime} = useFormatters();
  const day = dayjs(nextAllowedAtMs).isSame(nowMs, 'day')
    ? 'today'
    : 'tomorrow';
  return (
    <>
      <ScreenBody>
        <EmptyState
          icon={CalendarCheck}
          message={t(`confirm.cooldown.${day}`, {
            time: formatClockTime(nextAllowedAtMs),
          })}
          title={t('confirm.cooldown.title')}
        />
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}
