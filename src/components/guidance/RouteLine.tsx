import {toCoordinates} from '@/models/geometry';
import {getRemainingCoordinates} from '@/models/routeProgress';
import {getDestination, type Trip} from '@/models/trip';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/useTheme';

/** Solid along mapped ways, and dashed where it only points at the destination. */
export function RouteLine({trip}: {trip: Trip}) {
  const {map} = useServices();
  const {colors} = useTheme();
  const mappedCoordinates = trip.progress
    ? getRemainingCoordinates(trip.progress)
    : [];
  const straightCoordinates = [
    mappedCoordinates.at(-1) ?? trip.position,
    getDestination(trip),
  ].map(toCoordinates);
  return (
    <>
      <map.Polyline
        isDashed
        color={colors.slate}
        coordinates={straightCoordinates}
        width={4}
        zIndex={1}
      />
      {mappedCoordinates.length > 1 && (
        <>
          <map.Polyline
            color={colors.surface}
            coordinates={mappedCoordinates}
            width={11}
            zIndex={2}
          />
          <map.Polyline
            color={colors.brand}
            coordinates={mappedCoordinates}
            width={7}
            zIndex={3}
          />
        </>
      )}
    </>
  );
}
