import {clsx} from 'clsx';
import {useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BaseMap} from '@/components/maps/BaseMap';
import {PositionMarker} from '@/components/maps/PositionMarker';
import {RestroomMarker} from '@/components/maps/RestroomMarker';
import {StatusBarScrim} from '@/components/maps/StatusBarScrim';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';
import {STREET_ZOOM} from '@/models/camera';
import {getConfidenceLevel} from '@/models/confidence';
import {toCoordinates} from '@/models/geometry';
import type {MapPhase} from '@/models/guidance/guidancePhase';
import {getDestination} from '@/models/guidance/trip';
import {SHADOWS} from '@/theme/tokens';

import {TripActions} from '../TripActions';
import type {TripProps} from '../types';
import {ArrivalDetails} from './ArrivalDetails';
import {GuidanceButtons} from './GuidanceButtons';
import {PhaseBanner} from './PhaseBanner';
import {RouteDetails} from './RouteDetails';
import {RouteLine} from './RouteLine';
import {useGuidanceCamera} from './useGuidanceCamera';

/** The map, with the next instruction above it and the trip's details below. */
export function RouteView({
  phase,
  purpose,
  trip,
  controller,
}: TripProps & {phase: MapPhase}) {
  const {top} = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isLargeText = useIsLargeText();
  const [bannerHeight, measureBanner] = useMeasuredHeight();
  const [panelHeight, measurePanel] = useMeasuredHeight();
  const padding = useMemo(
    () => ({top: bannerHeight, bottom: panelHeight}),
    [bannerHeight, panelHeight],
  );
  const {mapRef, isFollowing, startFollowing, stopFollowing} =
    useGuidanceCamera(trip, padding);
  const destination = getDestination(trip);
  const level =
    purpose === 'emergency'
      ? 'slate'
      : getConfidenceLevel(destination, trip.preferences.needs);
  const hasArrived = phase.kind === 'arrived';

  return (
    <View className="flex-1 bg-surface">
      {/* The banner can guide without a map that fails to render. */}
      <ErrorBoundary fallback={null}>
        <BaseMap
          ref={mapRef}
          initialCamera={{
            center: toCoordinates(trip.position),
            zoom: STREET_ZOOM,
          }}
          padding={padding}
          onUserPan={stopFollowing}>
          {!hasArrived && <RouteLine trip={trip} />}
          <PositionMarker />
          <RestroomMarker isSelected level={level} restroom={destination} />
        </BaseMap>
      </ErrorBoundary>
      <StatusBarScrim />

      <View
        className="max-h-[38%] px-4"
        pointerEvents="box-none"
        style={{paddingTop: top}}
        onLayout={measureBanner}>
        <ScrollView
          alwaysBounceVertical={false}
          className="mt-1 grow-0 rounded-card bg-brand"
          style={SHADOWS.floating}>
          <PhaseBanner phase={phase} trip={trip} />
        </ScrollView>
      </View>

      <GuidanceButtons isFollowing={isFollowing} onRecenter={startFollowing} />

      <View
        className={clsx(
          'shrink rounded-t-sheet bg-surface pt-3',
          isLargeText && 'max-h-[46%]',
        )}
        style={{paddingBottom, ...SHADOWS.floating}}
        onLayout={measurePanel}>
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="px-5">
          {hasArrived ? (
            <ArrivalDetails destination={destination} level={level} />
          ) : (
            <RouteDetails
              controller={controller}
              level={level}
              purpose={purpose}
              trip={trip}
            />
          )}
        </ScrollView>
        <ScreenFooter hasDivider={isLargeText}>
          <TripActions controller={controller} trip={trip} />
        </ScreenFooter>
      </View>
    </View>
  );
}
