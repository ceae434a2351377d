import Info from 'lucide-react-native/icons/info';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SubmitFooter} from '@/components/form/SubmitFooter';
import {useContributionForm} from '@/components/form/useContributionForm';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Text} from '@/components/ui/Text';
import {useRestroomName} from '@/hooks/useRestroomName';
import {DiscardFormSheet} from '@/modals/DiscardFormSheet';
import type {ScreenProps} from '@/navigation/types';

import {ReasonField, type ReportValues} from './components/ReasonField';

export function ReportProblemScreen({route}: ScreenProps<'ReportProblem'>) {
  const {t} = useTranslation('contributions', {keyPrefix: 'report'});
  const {restroom} = route.params;
  const name = useRestroomName(restroom);
  const {control, formState, handleSubmit} = useForm<ReportValues>();
  const form = useContributionForm({
    isDirty: formState.isDirty,
    acceptedMessage: t('sent'),
  });
  const submitReport = handleSubmit(({reason}) =>
    form.submitContribution(restroom, {kind: 'closedReport', reason}),
  );
  return (
    <Screen>
      <ScreenHeader exitKind="close" title={t('title')} />
      <ScreenBody>
        <Text accessibilityRole="header" className="mt-2" variant="title">
          {t('question')}
        </Text>
        <Text className="mt-1" color="muted">
          {name}
        </Text>
        <ReasonField control={control} />
        <Notice className="mt-5" icon={Info} message={t('note')} />
      </ScreenBody>
      <SubmitFooter
        errorMessage={formState.errors.reason?.message}
        label={t('submit')}
        submission={form}
        onSubmit={() => void submitReport()}
      />
      <DiscardFormSheet form={form} />
    </Screen>
  );
}
