import {View} from 'react-native';

import {Text} from '@/components/ui/Text';

interface FieldLabelProps {
  label: string;
  description?: string;
}

export function FieldLabel({label, description}: FieldLabelProps) {
  return (
    <View className="mb-2 mt-4.5">
      <Text weight="semibold">{label}</Text>
      {description !== undefined && (
        <Text color="muted" variant="secondary">
          {description}
        </Text>
      )}
    </View>
  );
}
