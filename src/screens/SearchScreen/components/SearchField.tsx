import CircleX from 'lucide-react-native/icons/circle-x';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {IconButton} from '@/components/ui/IconButton';
import {useTheme} from '@/theme/useTheme';

import {MAX_QUERY_LENGTH} from '../usePlaceSearch';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({text, onChangeText}: SearchFieldProps) {
  const {t} = useTranslation('search');
  const {colors} = useTheme();
  return (
    <View className="mr-3 flex-1 flex-row items-center rounded-full bg-surface-tint">
      <TextInput
        autoFocus
        accessibilityLabel={t('fieldLabel')}
        autoComplete="off"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 pl-4 font-regular text-input text-foreground"
        maxLength={MAX_QUERY_LENGTH}
        placeholder={t('fieldLabel')}
        placeholderTextColor={colors.muted}
        returnKeyType="search"
        value={text}
        onChangeText={onChangeText}
      />
      {text !== '' && (
        <IconButton
          accessibilityLabel={t('clear')}
          color="muted"
          icon={CircleX}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
