import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import type {ScreenProps} from '@/navigation/types';

import {ConfirmationForm} from './components/ConfirmationForm';
import {CooldownState} from './components/CooldownState';
import {OnSiteGate} from './components/OnSiteGate';
import {useEarlierConfirmation} from './useEarlierConfirmation';

export function ConfirmDetailsScreen({route}: ScreenProps<'ConfirmDetails'>) {
  const {t} = useTranslation('contributions');
  const {restroom} = route.params;
  const {previousAnswers, nextAllowedAtMs} = useEarlierConfirmation(
    restroom.id,
  );
  const nowMs = useAtomValue(nowMsAtom);
  return (
    <Screen>
      <ScreenHeader exitKind="close" title={t('confirm.title')} />
      {nowMs < nextAllowedAtMs ? (
        <CooldownState nextAllowedAtMs={nextAllowedAtMs} nowMs={nowMs} />
      ) : (
        <OnSiteGate restroom={restroom}>
          <ConfirmationForm
            previousAnswers={previousAnswers}
            restroom={restroom}
          />
        </OnSiteGate>
      )}
    </Screen>
  );
}
