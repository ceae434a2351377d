import {type Control, Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/form/TextField';
import {
  isValidName,
  MAX_NAME_LENGTH,
  MIN_NAME_LENGTH,
} from '@/models/newRestroom';

import type {AddRestroomValues} from '../formValues';

export function NameField({control}: {control: Control<AddRestroomValues>}) {
  const {t} = useTranslation('contributions', {keyPrefix: 'add'});
  return (
    <Controller
      control={control}
      name="name"
      rules={{
        validate: name =>
          isValidName(name) ||
          t('nameInvalid', {min: MIN_NAME_LENGTH, max: MAX_NAME_LENGTH}),
      }}
      render={({field: {ref, value, onChange}, fieldState}) => (
        <TextField
          ref={ref}
          autoCapitalize="words"
          autoComplete="off"
          errorMessage={fieldState.error?.message}
          label={t('name')}
          placeholder={t('namePlaceholder')}
          returnKeyType="done"
          value={value}
          onChangeText={onChange}
        />
      )}
    />
  );
}
