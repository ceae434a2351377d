import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldLabel} from '@/components/form/FieldLabel';
import {OptionButton} from '@/components/form/OptionButton';
import {OptionGroup} from '@/components/form/OptionGroup';
import type {Attribute} from '@/models/apiTypes';
import {ANSWERS, type AttributeAnswers} from '@/models/contributions';
import {joinForSpeech} from '@/utils/joinText';

interface AttributeQuestionProps {
  attribute: Attribute;
  control: Control<AttributeAnswers>;
}

export function AttributeQuestion({
  attribute,
  control,
}: AttributeQuestionProps) {
  const {t} = useTranslation(['contributions', 'restroom']);
  const {field} = useController({control, name: attribute});
  const question = t(`confirm.question.${attribute}`);
  return (
    <View>
      <FieldLabel
        description={t(`restroom:attribute.${attribute}.definition`)}
        label={question}
      />
      <OptionGroup label={question}>
        {ANSWERS.map(answer => (
          <OptionButton
            key={answer}
            accessibilityLabel={joinForSpeech([
              t(`confirm.answer.${answer}`),
              question,
            ])}
            isSelected={field.value === answer}
            label={t(`confirm.answer.${answer}`)}
            onPress={() => field.onChange(answer)}
          />
        ))}
      </OptionGroup>
    </View>
  );
}
