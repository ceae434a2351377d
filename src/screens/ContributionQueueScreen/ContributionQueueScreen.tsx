import {useAtomValue, useSetAtom} from 'jotai';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';

import {requestRetryAtom} from '@/atoms/connectivity';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/navigation/types';
import {
  contributionStateAtom,
  sendStatusAtom,
} from '@/offline/contributionQueue';

import {PendingSection} from './components/PendingSection';
import {RefusalCard} from './components/RefusalCard';

export function ContributionQueueScreen({
  navigation,
}: ScreenProps<'ContributionQueue'>) {
  const {t} = useTranslation(['contributions', 'common']);
  const showToast = useToast();
  const {pending, refusals} = useAtomValue(contributionStateAtom);
  const isSending = useAtomValue(sendStatusAtom) === 'sending';
  const requestRetry = useSetAtom(requestRetryAtom);

  function sendNow(): void {
    requestRetry();
    showToast(t('queue.tryingAgain'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} />
      <ScreenBody>
        {pending.length + refusals.length === 0 && (
          <EmptyState
            icon={CheckCheck}
            message={t('queue.emptyMessage')}
            title={t('queue.emptyTitle')}
          />
        )}
        {refusals.length > 0 && (
          <SectionHeading title={t('queue.refusedHeading')} />
        )}
        {refusals.map(refusal => (
          <RefusalCard key={refusal.contribution.id} refusal={refusal} />
        ))}
        {pending.length > 0 && (
          <PendingSection contributions={pending} isSending={isSending} />
        )}
      </ScreenBody>
      <ScreenFooter hasDivider={pending.length + refusals.length > 0}>
        {pending.length > 0 ? (
          <Button
            isLoading={isSending}
            label={t('queue.sendNow')}
            onPress={sendNow}
          />
        ) : (
          <Button
            label={t('common:done')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
