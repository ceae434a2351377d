import {useAtom} from 'jotai';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isSpeechEnabledAtom} from '@/atoms/speech';
import {IconButton} from '@/components/ui/IconButton';
import {QuickHideButton} from '@/components/ui/QuickHideButton';

interface MapControlsProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

/** A column at the map's edge, which wraps into a row when large text leaves little of the map. */
export function MapControls({isFollowing, onRecenter}: MapControlsProps) {
  const {t} = useTranslation('guidance');
  const [isSpeechEnabled, setIsSpeechEnabled] = useAtom(isSpeechEnabledAtom);
  return (
    <View
      className="min-h-18 flex-1 flex-wrap content-end justify-end gap-3 px-4 py-3"
      pointerEvents="box-none">
      <QuickHideButton isFloating />
      <IconButton
        isFloating
        accessibilityLabel={t(
          isSpeechEnabled ? 'speech.turnOff' : 'speech.turnOn',
        )}
        icon={isSpeechEnabled ? Volume2 : VolumeX}
        onPress={() => setIsSpeechEnabled(!isSpeechEnabled)}
      />
      <IconButton
        isFloating
        accessibilityLabel={t('recenter')}
        color={isFollowing ? 'position' : 'foreground'}
        icon={isFollowing ? LocateFixed : Locate}
        onPress={onRecenter}
      />
    </View>
  );
}
