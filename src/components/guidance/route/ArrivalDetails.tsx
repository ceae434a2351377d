import {StackActions, useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RevealButton} from '@/components/discretion/RevealButton';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {useReveal} from '@/hooks/useReveal';
import type {Restroom} from '@/models/apiTypes';
import type {PinLevel} from '@/models/confidence';

import {DestinationLine} from '../DestinationLine';

export function ArrivalDetails({
  destination,
  level,
}: {
  destination: Restroom;
  level: PinLevel;
}) {
  const {t} = useTranslation('guidance', {keyPrefix: 'arrival'});
  const navigation = useNavigation();
  const {isRevealed, reveal} = useReveal();
  const {entranceInstructions} = destination;
  return (
    <View className="gap-3 pt-2">
      <DestinationLine destination={destination} level={level} />
      {entranceInstructions !== null &&
        (isRevealed ? (
          <Notice
            icon={DoorOpen}
            message={entranceInstructions}
            title={t('entrance')}
            tone="brand"
          />
        ) : (
          <RevealButton onPress={reveal} />
        ))}
      <Text color="muted" variant="secondary">
        {t('confirmPrompt')}
      </Text>
      <Button
        icon={ClipboardCheck}
        label={t('confirm')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('ConfirmDetails', {restroom: destination}),
          )
        }
      />
    </View>
  );
}
