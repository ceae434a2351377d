import {useAtomValue} from 'jotai';
import List from 'lucide-react-native/icons/list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isOnlineAtom} from '@/atoms/connectivity';
import {OptionButton} from '@/components/form/OptionButton';
import {Spinner} from '@/components/ui/Spinner';
import {Text} from '@/components/ui/Text';
import type {PinLevel} from '@/models/confidence';
import {getDestination} from '@/models/guidance/trip';

import {DestinationLine} from '../DestinationLine';
import {TripWarnings} from '../TripWarnings';
import type {TripProps} from '../types';
import {WarningNotice} from '../WarningNotice';
import {StepFreeSwitch} from './StepFreeSwitch';
import {TravelModeRow} from './TravelModeRow';
import {TripEstimate} from './TripEstimate';
import {TurnListSheet} from './TurnListSheet';

export function RouteDetails({
  purpose,
  trip,
  controller,
  level,
}: TripProps & {level: PinLevel}) {
  const {t} = useTranslation('guidance');
  const isOnline = useAtomValue(isOnlineAtom);
  const [isTurnListOpen, setIsTurnListOpen] = useState(false);
  const {mode, position, progress} = trip;
  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-2">
        {progress ? (
          <>
            <TripEstimate position={position} progress={progress} />
            {mode === 'walking' && (
              <StepFreeSwitch controller={controller} trip={trip} />
            )}
          </>
        ) : (
          <>
            <Text color="muted" variant="heading">
              {t('findingRoute')}
            </Text>
            <Spinner />
          </>
        )}
      </View>
      <View className="gap-3">
        <DestinationLine destination={getDestination(trip)} level={level} />
        <TripWarnings purpose={purpose} trip={trip} />
        {!isOnline && (
          <WarningNotice icon={WifiOff} message={t('notice.offline')} />
        )}
        <TravelModeRow controller={controller} trip={trip}>
          <OptionButton
            icon={List}
            isDisabled={!progress}
            label={t('turns')}
            onPress={() => setIsTurnListOpen(true)}
          />
        </TravelModeRow>
      </View>
      {progress && (
        <TurnListSheet
          isOpen={isTurnListOpen}
          progress={progress}
          onClose={() => setIsTurnListOpen(false)}
        />
      )}
    </View>
  );
}
