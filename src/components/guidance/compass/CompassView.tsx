import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useEntryBadges} from '@/components/restroom/useRestroomBadges';
import {BadgeRow} from '@/components/ui/BadgeRow';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Text} from '@/components/ui/Text';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';
import {useRestroomName} from '@/hooks/useRestroomName';
import {useRestroomSummary} from '@/hooks/useRestroomSummary';
import type {CompassReason} from '@/models/guidance/guidancePhase';
import {getDestination} from '@/models/guidance/trip';

import {TravelModeRow} from '../route/TravelModeRow';
import {TripActions} from '../TripActions';
import {TripWarnings} from '../TripWarnings';
import type {TripProps} from '../types';
import {useGuidanceText} from '../useGuidanceText';
import {CompassDial} from './CompassDial';
import {CompassReasonNotice} from './CompassReasonNotice';

/** Straight-line guidance, for when there is no route to show. */
export function CompassView({
  reason,
  purpose,
  trip,
  controller,
}: TripProps & {reason: CompassReason}) {
  const {t} = useTranslation('guidance');
  const destination = getDestination(trip);
  const name = useRestroomName(destination);
  const summary = useRestroomSummary(destination);
  const badges = useEntryBadges(destination);
  const {bearingDegrees, distance, direction} =
    useGuidanceText().describeStraightLine(trip);
  const isOffline = reason === 'offline';
  const canOtherModeHelp =
    !isOffline || trip.answers.some(({mode}) => mode !== trip.mode);
  const isCompactLayout = useIsCompactLayout();
  // The arrow and distance must show without scrolling, unless the user has a choice to make.
  const isReasonFirst = !isCompactLayout || reason === 'noStepFreeRoute';
  const reasonNotice = (
    <CompassReasonNotice
      controller={controller}
      purpose={purpose}
      reason={reason}
      trip={trip}
    />
  );

  return (
    <Screen>
      <ScreenHeader exitKind="close" title={t(`title.${purpose}`)} />
      <ScreenBody>
        <View className="gap-2">
          {isReasonFirst && reasonNotice}
          <TripWarnings purpose={purpose} trip={trip} />
        </View>
        <View className="grow items-center justify-center py-4">
          <CompassDial
            bearingDegrees={bearingDegrees}
            position={trip.position}
          />
          <Text className="mt-4" variant="hero">
            {distance}
          </Text>
          <Text className="text-center" color="muted">
            {direction}
          </Text>
          <Text
            accessibilityRole="header"
            className="mt-4 text-center"
            variant="heading">
            {name}
          </Text>
          <Text className="mb-2 text-center" color="muted" variant="secondary">
            {summary}
          </Text>
          <BadgeRow badges={badges} />
        </View>
        <View className="-mb-2 gap-2">
          {!isReasonFirst && reasonNotice}
          {canOtherModeHelp && (
            <TravelModeRow controller={controller} trip={trip} />
          )}
        </View>
      </ScreenBody>
      <ScreenFooter hasDivider={isCompactLayout || canOtherModeHelp}>
        <TripActions controller={controller} trip={trip} />
      </ScreenFooter>
    </Screen>
  );
}
