import {Text, View} from 'react-native';

/** On the right, because Google's logo is on the left. */
export function TileCredit({bottom}: {bottom: number}) {
  return (
    <View
      className="absolute right-0 rounded-l-badge bg-surface px-1.5"
      pointerEvents="none"
      style={{bottom}}>
      <Text
        className="font-regular text-[10px] leading-[12px] text-muted"
        maxFontSizeMultiplier={1.4}>
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}
