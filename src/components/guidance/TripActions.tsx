import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {hasArrived} from '@/models/guidance/trip';

import type {TripProps} from './types';

/** Next nearest stays after arrival, because the door may turn out to be locked. */
export function TripActions({trip, controller}: Omit<TripProps, 'purpose'>) {
  const {t} = useTranslation(['guidance', 'common']);
  const navigation = useNavigation();
  const isFinished = hasArrived(trip);
  return (
    <View className="flex-row gap-2">
      {trip.candidates.length > 1 && (
        <Button
          className="shrink grow-[2]"
          label={t('nextNearest')}
          variant="secondary"
          onPress={() => controller.selectNextDestination()}
        />
      )}
      <Button
        className="grow"
        label={isFinished ? t('common:done') : t('end')}
        variant={isFinished ? 'secondary' : 'danger'}
        onPress={navigation.goBack}
      />
    </View>
  );
}
