import {clsx} from 'clsx';
import {type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {useIsLargeText} from '@/hooks/useIsLargeText';
import {useTheme} from '@/theme/useTheme';

import {FieldError} from './FieldError';
import {FieldLabel} from './FieldLabel';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  placeholder,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-brand' : 'border-outline';
  // A placeholder does not wrap, so large text would clip it.
  const isHintAbove = useIsLargeText();
  return (
    <View>
      <FieldLabel
        description={isHintAbove ? placeholder : undefined}
        label={label}
      />
      <TextInput
        accessibilityHint={errorMessage}
        accessibilityLabel={label}
        className={clsx(
          'rounded-control font-regular text-foreground',
          inputProps.multiline ? 'min-h-24 text-body' : 'min-h-13 text-input',
          isFocused || errorMessage
            ? 'border-2 px-[15px] py-[11px]'
            : 'border px-4 py-3',
          errorMessage ? 'border-danger' : validBorderClass,
        )}
        placeholder={isHintAbove ? undefined : placeholder}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onBlur={() => setIsFocused(false)}
        onFocus={() => setIsFocused(true)}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
