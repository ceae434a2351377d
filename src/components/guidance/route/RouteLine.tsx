import type {Coordinates} from '@/models/apiTypes';
import {toCoordinates} from '@/models/geometry';
import {
  findJoinPoint,
  getRemainingCoordinates,
} from '@/models/guidance/routeProgress';
import {getDestination, type Trip} from '@/models/guidance/trip';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/useTheme';

/** Solid along mapped ways, and dashed where it is only a straight line. */
export function RouteLine({trip}: {trip: Trip}) {
  const {map} = useServices();
  const {colors} = useTheme();
  const {position, progress} = trip;
  const joinPoint = progress && findJoinPoint(progress);
  const mappedCoordinates = progress ? getRemainingCoordinates(progress) : [];

  const renderStraightLine = (from: Coordinates, to: Coordinates) => (
    <map.Polyline
      isDashed
      color={colors.slate}
      coordinates={[from, to].map(toCoordinates)}
      width={4}
      zIndex={1}
    />
  );

  return (
    <>
      {joinPoint && renderStraightLine(progress.point, joinPoint)}
      {renderStraightLine(
        mappedCoordinates.at(-1) ?? position,
        getDestination(trip),
      )}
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
