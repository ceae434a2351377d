import {type Control, Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChipField} from '@/components/form/ChipField';
import {TextField} from '@/components/form/TextField';
import {ATTRIBUTES} from '@/models/attributes';
import {ROOM_TYPES} from '@/models/filters';
import {KEY_SCHEMES} from '@/models/keyAccess';
import {MAX_INSTRUCTIONS_LENGTH} from '@/models/newRestroom';
import {toggleItem} from '@/utils/toggleItem';

import type {AddRestroomValues} from '../formValues';

export function DetailFields({control}: {control: Control<AddRestroomValues>}) {
  const {t} = useTranslation(['contributions', 'restroom']);
  return (
    <>
      <Controller
        control={control}
        name="roomType"
        render={({field: {value, onChange}}) => (
          <ChipField
            chipRole="radio"
            getOptionLabel={roomType => t(`add.roomTypes.${roomType}`)}
            label={t('add.roomType')}
            options={ROOM_TYPES}
            selectedOptions={[value]}
            onPressOption={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="keyScheme"
        render={({field: {value, onChange}}) => (
          <ChipField
            chipRole="radio"
            getOptionLabel={keyScheme => t(`restroom:keyScheme.${keyScheme}`)}
            label={t('add.keyScheme')}
            options={KEY_SCHEMES}
            selectedOptions={[value]}
            onPressOption={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="attributes"
        render={({field: {value, onChange}}) => (
          <ChipField
            chipRole="checkbox"
            description={t('add.attributesNote')}
            getOptionLabel={attribute =>
              t(`restroom:attribute.${attribute}.name`)
            }
            label={t('add.attributes')}
            options={ATTRIBUTES}
            selectedOptions={value}
            onPressOption={attribute => onChange(toggleItem(value, attribute))}
          />
        )}
      />
      <Controller
        control={control}
        name="entranceInstructions"
        rules={{
          maxLength: {
            value: MAX_INSTRUCTIONS_LENGTH,
            message: t('add.instructionsInvalid', {
              max: MAX_INSTRUCTIONS_LENGTH,
            }),
          },
        }}
        render={({field: {ref, value, onChange}, fieldState}) => (
          <TextField
            ref={ref}
            multiline
            errorMessage={fieldState.error?.message}
            label={t('add.instructions')}
            placeholder={t('add.instructionsPlaceholder')}
            value={value}
            onChangeText={onChange}
          />
        )}
      />
    </>
  );
}
