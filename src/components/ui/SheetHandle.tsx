import {View} from 'react-native';

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-10 rounded-full bg-divider" />
    </View>
  );
}
