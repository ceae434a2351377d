import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ConcealedFields} from '@/components/form/ConcealedFields';
import {SubmitFooter} from '@/components/form/SubmitFooter';
import {useContributionForm} from '@/components/form/useContributionForm';
import {Notice} from '@/components/ui/Notice';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {useRestroomName} from '@/hooks/useRestroomName';
import {DiscardFormSheet} from '@/modals/DiscardFormSheet';
import type {Restroom} from '@/models/apiTypes';
import {ATTRIBUTES} from '@/models/attributes';
import {type AttributeAnswers, countVotes} from '@/models/contributions';

import {AttributeQuestion} from './AttributeQuestion';

interface ConfirmationFormProps {
  restroom: Restroom;
  previousAnswers: AttributeAnswers | undefined;
}

/** The form holds `undefined` for a question that has no answer. */
function createFormValues(answers: AttributeAnswers = {}): AttributeAnswers {
  return Object.fromEntries(
    ATTRIBUTES.map(attribute => [attribute, answers[attribute]]),
  );
}

export function ConfirmationForm({
  restroom,
  previousAnswers,
}: ConfirmationFormProps) {
  const {t} = useTranslation('contributions', {keyPrefix: 'confirm'});
  const name = useRestroomName(restroom);
  const {control, formState, handleSubmit} = useForm<AttributeAnswers>({
    defaultValues: createFormValues(previousAnswers),
  });
  const {isDirty, isSubmitted} = formState;
  const form = useContributionForm({isDirty, acceptedMessage: t('sent')});
  const voteCount = countVotes(useWatch({control}));
  // "Not sure" throughout says nothing, unless it withdraws earlier votes.
  const isSendable = voteCount > 0 || previousAnswers !== undefined;

  const submitAnswers = handleSubmit(answers => {
    if (isSendable) {
      form.submitContribution(restroom, {kind: 'confirmation', answers});
    }
  });

  return (
    <>
      <ScreenBody>
        <Notice icon={MapPinCheck} message={t('onSite', {name})} tone="brand" />
        {previousAnswers && (
          <Notice
            className="mt-2"
            icon={RotateCcw}
            message={t('previousAnswers')}
          />
        )}
        <ConcealedFields>
          {ATTRIBUTES.map(attribute => (
            <AttributeQuestion
              key={attribute}
              attribute={attribute}
              control={control}
            />
          ))}
        </ConcealedFields>
      </ScreenBody>
      <SubmitFooter
        errorMessage={
          isSubmitted && !isSendable ? t('answerRequired') : undefined
        }
        label={voteCount > 0 ? t('send', {count: voteCount}) : t('sendNone')}
        submission={form}
        onSubmit={() => void submitAnswers()}
      />
      <DiscardFormSheet form={form} />
    </>
  );
}
