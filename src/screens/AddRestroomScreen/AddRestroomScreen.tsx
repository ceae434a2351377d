import {useTranslation} from 'react-i18next';

import {ConcealedFields} from '@/components/form/ConcealedFields';
import {KeyboardAwareForm} from '@/components/form/KeyboardAwareForm';
import {SubmitFooter} from '@/components/form/SubmitFooter';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {DiscardFormSheet} from '@/modals/DiscardFormSheet';
import type {ScreenProps} from '@/navigation/types';

import {DetailFields} from './components/DetailFields';
import {DuplicateNotice} from './components/DuplicateNotice';
import {DuplicateSheet} from './components/DuplicateSheet';
import {NameField} from './components/NameField';
import {PositionField} from './components/PositionField';
import {useAddRestroomForm} from './useAddRestroomForm';

export function AddRestroomScreen({route}: ScreenProps<'AddRestroom'>) {
  const {t} = useTranslation('contributions', {keyPrefix: 'add'});
  const {
    control,
    form,
    position,
    positionError,
    nearbyRestrooms,
    duplicate,
    duplicatePromptProps,
    submitRestroom,
  } = useAddRestroomForm(route.params);
  return (
    <Screen>
      <ScreenHeader exitKind="close" title={t('title')} />
      <KeyboardAwareForm
        footer={
          <SubmitFooter
            errorMessage={positionError}
            label={t('submit')}
            submission={form}
            onSubmit={submitRestroom}
          />
        }>
        <PositionField
          control={control}
          nearbyRestrooms={nearbyRestrooms}
          onPinMove={form.clearRefusal}
        />
        {duplicate && <DuplicateNotice restroom={duplicate} />}
        <NameField control={control} />
        <ConcealedFields>
          <DetailFields control={control} />
        </ConcealedFields>
      </KeyboardAwareForm>
      {duplicate && position && (
        <DuplicateSheet
          pinPosition={position}
          restroom={duplicate}
          {...duplicatePromptProps}
        />
      )}
      <DiscardFormSheet form={form} />
    </Screen>
  );
}
