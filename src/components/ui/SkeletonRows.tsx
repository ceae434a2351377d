import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** The outline of a list of rows with a round icon, shown while it loads. */
export function SkeletonRows({rowCount = 5}: {rowCount?: number}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('loading')}
      accessibilityRole="progressbar">
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 border-b border-divider py-4">
          <View className="h-10 w-10 rounded-full bg-surface-tint" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-badge bg-divider" />
            <View className="h-3.5 w-4/5 rounded-badge bg-surface-tint" />
          </View>
        </View>
      ))}
    </View>
  );
}
