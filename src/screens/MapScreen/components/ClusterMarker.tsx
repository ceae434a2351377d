import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  CenteredMarker,
  MARKER_Z_INDEXES,
} from '@/components/maps/CenteredMarker';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import type {ClusterItem} from '@/models/clusters';
import {SHADOWS} from '@/theme/tokens';
import {useTheme} from '@/theme/useTheme';
import {joinForSpeech} from '@/utils/joinText';

const DISC_SIZES_PT = {default: 40, largeText: 58};
const BADGE_MARGIN_PT = 6;
const MAX_SHOWN_COUNT = 99;

interface ClusterMarkerProps {
  cluster: ClusterItem;
  onPress: () => void;
}

export function ClusterMarker({
  cluster: {coordinates, restroomCount, greenCount},
  onPress,
}: ClusterMarkerProps) {
  const {t} = useTranslation('map');
  const {colorScheme} = useTheme();
  const size = DISC_SIZES_PT[useIsLargeText() ? 'largeText' : 'default'];
  return (
    <CenteredMarker
      accessibilityLabel={joinForSpeech([
        t('cluster', {restroomCount}),
        greenCount > 0 && t('clusterMatches', {count: greenCount}),
      ])}
      appearanceKey={[restroomCount, greenCount, colorScheme, size].join()}
      coordinates={coordinates}
      size={size + 2 * BADGE_MARGIN_PT}
      zIndex={MARKER_Z_INDEXES.cluster}
      onPress={onPress}>
      <View
        className="items-center justify-center rounded-full border-2 border-brand bg-surface"
        style={{width: size, height: size, ...SHADOWS.pin}}>
        <Text color="brand" variant="secondary" weight="bold">
          {restroomCount > MAX_SHOWN_COUNT
            ? `${MAX_SHOWN_COUNT}+`
            : restroomCount}
        </Text>
      </View>
      {greenCount > 0 && (
        <View className="absolute right-0.5 top-0.5 h-4.5 w-4.5 items-center justify-center rounded-full border border-white bg-pin-green">
          <Icon color="white" icon={Check} size={11} strokeWidth={3.5} />
        </View>
      )}
    </CenteredMarker>
  );
}
