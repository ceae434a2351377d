import {useAtom} from 'jotai';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useTranslation} from 'react-i18next';

import {isSpeechEnabledAtom} from '@/atoms/speech';
import {MapControls} from '@/components/maps/MapControls';
import {IconButton} from '@/components/ui/IconButton';

interface GuidanceButtonsProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

export function GuidanceButtons({
  isFollowing,
  onRecenter,
}: GuidanceButtonsProps) {
  const {t} = useTranslation('guidance');
  const [isSpeechEnabled, setIsSpeechEnabled] = useAtom(isSpeechEnabledAtom);
  return (
    <MapControls className="min-h-18">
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
    </MapControls>
  );
}
