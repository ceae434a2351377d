import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {coarsePositionAtom} from '@/atoms/location';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useFormatters} from '@/hooks/useFormatters';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import type {Place, PlaceType} from '@/models/apiTypes';
import {getDistanceMeters} from '@/models/geometry';
import {joinForDisplay, joinForSpeech} from '@/utils/joinText';

const MAX_SHOWN_DISTANCE_METERS = 1_000_000;

const PLACE_ICONS: Record<PlaceType, LucideIcon> = {
  city: Building,
  town: MapPin,
  suburb: MapPin,
  postalCode: Mail,
  street: Signpost,
  station: TrainFront,
  park: Trees,
  landmark: Landmark,
};

interface PlaceRowProps {
  place: Place;
  /** Shown in bold where the name starts with it. */
  query?: string;
  onPress: () => void;
}

export function PlaceRow({place, query = '', onPress}: PlaceRowProps) {
  const {t} = useTranslation('search');
  const {formatDistance} = useFormatters();
  const isLargeText = useIsLargeText();
  const position = useAtomValue(coarsePositionAtom);
  const {name, description, countryCode, placeType} = place;
  const matchLength = name.toLowerCase().startsWith(query.toLowerCase())
    ? query.length
    : 0;
  const locality = [
    description,
    t(`country.${countryCode}`, {defaultValue: countryCode}),
  ]
    .filter(Boolean)
    .join(', ');
  const distanceMeters = position
    ? getDistanceMeters(position, place)
    : Infinity;
  const distanceText =
    distanceMeters <= MAX_SHOWN_DISTANCE_METERS &&
    formatDistance(distanceMeters);
  return (
    <Touchable
      accessibilityLabel={joinForSpeech([name, locality, distanceText])}
      className="min-h-16 flex-row items-center gap-3 border-b border-divider py-2.5"
      onPress={onPress}>
      <View className="h-10 w-10 items-center justify-center rounded-full bg-surface-tint">
        <Icon color="muted" icon={PLACE_ICONS[placeType]} size={20} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text>
          <Text weight="bold">{name.slice(0, matchLength)}</Text>
          {name.slice(matchLength)}
        </Text>
        <Text color="muted" variant="secondary">
          {joinForDisplay([isLargeText && distanceText, locality])}
        </Text>
      </View>
      {!isLargeText && (
        <Text color="muted" variant="secondary">
          {distanceText}
        </Text>
      )}
    </Touchable>
  );
}
