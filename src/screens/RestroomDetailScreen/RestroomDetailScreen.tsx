import {useTranslation} from 'react-i18next';

import {RevealButton} from '@/components/discretion/RevealButton';
import {NavigateButton} from '@/components/restroom/NavigateButton';
import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useCurrentRestroom} from '@/hooks/useCurrentRestroom';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';
import {usePositionWatch} from '@/hooks/usePositionWatch';
import {useReveal} from '@/hooks/useReveal';
import type {ScreenProps} from '@/navigation/types';

import {AttributeSections} from './components/AttributeSections';
import {ConfidenceCard} from './components/ConfidenceCard';
import {CorrectionsSection} from './components/CorrectionsSection';
import {Disclaimer} from './components/Disclaimer';
import {EntryRows} from './components/EntryRows';
import {HoursRow} from './components/HoursRow';
import {KeyRow} from './components/KeyRow';
import {StatusNotices} from './components/StatusNotices';
import {TitleSection} from './components/TitleSection';

export function RestroomDetailScreen({
  navigation,
  route,
}: ScreenProps<'RestroomDetail'>) {
  usePositionWatch();
  const {t} = useTranslation('detail');
  const restroom = useCurrentRestroom(route.params.restroom);
  const {isRevealed, reveal} = useReveal();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <TitleSection isRevealed={isRevealed} restroom={restroom} />
        <StatusNotices restroom={restroom} />
        <ConfidenceCard isRevealed={isRevealed} restroom={restroom} />
        <HoursRow isRevealed={isRevealed} restroom={restroom} />
        <KeyRow isRevealed={isRevealed} restroom={restroom} />
        <EntryRows restroom={restroom} />
        {isRevealed ? (
          <AttributeSections restroom={restroom} />
        ) : (
          <RevealButton onPress={reveal} />
        )}
        <CorrectionsSection restroom={restroom} />
        {isCompactLayout && <Disclaimer className="mt-4" />}
      </ScreenBody>
      <ScreenFooter>
        {!isCompactLayout && <Disclaimer className="mb-2.5 text-center" />}
        <ButtonRow>
          <Button
            label={t('confirm')}
            variant="secondary"
            onPress={() => navigation.navigate('ConfirmDetails', {restroom})}
          />
          <NavigateButton restroom={restroom} />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
