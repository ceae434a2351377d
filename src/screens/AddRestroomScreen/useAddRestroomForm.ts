import {StackActions} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useContributionForm} from '@/components/form/useContributionForm';
import type {Restroom} from '@/models/apiTypes';
import {dismissRefusal} from '@/models/contributionTransitions';
import {findDuplicate} from '@/models/newRestroom';
import type {RootStackParams} from '@/navigation/types';
import {contributionStateAtom} from '@/offline/contributionQueue';

import {
  type AddRestroomValues,
  EMPTY_VALUES,
  toFormValues,
  toNewRestroom,
} from './formValues';
import {useNearbyRestrooms} from './useNearbyRestrooms';

export function useAddRestroomForm({
  coordinates,
  refusedAddition,
}: RootStackParams['AddRestroom'] = {}) {
  const {t} = useTranslation('contributions', {keyPrefix: 'add'});
  const {control, formState, handleSubmit} = useForm<AddRestroomValues>({
    defaultValues: refusedAddition
      ? toFormValues(refusedAddition.fields)
      : {...EMPTY_VALUES, position: coordinates ?? null},
  });
  const updateContributions = useSetAtom(contributionStateAtom);
  // The phone sets the position by itself, so that alone is nothing to ask about.
  const isDirty = Object.keys(formState.dirtyFields).some(
    fieldName => fieldName !== 'position',
  );
  const form = useContributionForm({isDirty, acceptedMessage: t('sent')});
  const position = useWatch({control, name: 'position'});
  const nearbyRestrooms = useNearbyRestrooms(position, form.contributionId);
  const [isLocalPromptOpen, setIsLocalPromptOpen] = useState(false);
  const localDuplicate = position
    ? findDuplicate(nearbyRestrooms, position)
    : undefined;
  const serverDuplicate = form.refusal?.existingRestroom;

  const queueRestroom = handleSubmit(values => {
    if (values.position) {
      const fields = toNewRestroom(values, values.position);
      form.submitContribution(
        {id: form.contributionId, name: fields.name},
        {kind: 'newRestroom', fields},
      );
      if (refusedAddition) {
        updateContributions(state => dismissRefusal(state, refusedAddition.id));
      }
    }
  });

  function submitRestroom(): void {
    Keyboard.dismiss();
    if (localDuplicate) {
      setIsLocalPromptOpen(true);
    } else {
      void queueRestroom();
    }
  }

  function closeDuplicatePrompt(): void {
    setIsLocalPromptOpen(false);
    form.clearRefusal();
  }

  function openDuplicate(restroom: Restroom): void {
    closeDuplicatePrompt();
    form.leaveForm(StackActions.replace('RestroomDetail', {restroom}));
  }

  return {
    control,
    form,
    position,
    positionError: formState.errors.position?.message,
    nearbyRestrooms,
    duplicate: serverDuplicate ?? localDuplicate,
    duplicatePromptProps: {
      isOpen: isLocalPromptOpen || serverDuplicate !== undefined,
      onClose: closeDuplicatePrompt,
      onOpenRestroom: openDuplicate,
    },
    submitRestroom,
  };
}
