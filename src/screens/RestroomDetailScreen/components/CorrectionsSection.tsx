import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {isNeutralWordingAtom} from '@/atoms/discretion';
import {LinkRow} from '@/components/ui/LinkRow';
import {Text} from '@/components/ui/Text';
import {usePlusGate} from '@/hooks/usePlusGate';
import type {Restroom} from '@/models/apiTypes';

import {DetailHeading} from './DetailHeading';

export function CorrectionsSection({restroom}: {restroom: Restroom}) {
  const {t} = useTranslation('detail');
  const navigation = useNavigation();
  const {lockedBadge, runIfSubscriber} = usePlusGate();
  // A source's name, such as the National Public Toilet Map, can reveal the app's purpose.
  const source = useAtomValue(isNeutralWordingAtom)
    ? t('listed.publicSource')
    : restroom.sourceName;
  return (
    <>
      <DetailHeading title={t('corrections')} />
      <LinkRow
        icon={TriangleAlert}
        title={t('report')}
        onPress={() => navigation.navigate('ReportProblem', {restroom})}
      />
      <LinkRow
        badge={lockedBadge}
        icon={CalendarClock}
        title={t('hours.edit')}
        onPress={() =>
          runIfSubscriber(() => navigation.navigate('EditHours', {restroom}))
        }
      />
      <Text className="mt-4" color="muted" variant="secondary">
        {restroom.sourceName === null
          ? t('communitySource')
          : t('source', {source})}
      </Text>
    </>
  );
}
