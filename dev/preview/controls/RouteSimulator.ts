import {along} from '@turf/along';
import {destination} from '@turf/destination';
import {lineString} from '@turf/helpers';
import {length} from '@turf/length';
import {nearestPointOnLine} from '@turf/nearest-point-on-line';

import {toLngLat} from '@/models/geometry';
import type {Unsubscribe} from '@/services/deviceServices';
import type {MapPolylineProps} from '@/services/nativeViews';

import type {ControlStore} from './PreviewControls';

const IN_METERS = {units: 'meters'} as const;
const OFF_ROUTE_DISTANCE_METERS = 120;
const OFF_ROUTE_BEARINGS_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];

type Polyline = Pick<MapPolylineProps, 'coordinates' | 'zIndex'>;
type Point = ReturnType<typeof along>;

/** Moves the simulated position relative to the topmost polyline on the map. */
export class RouteSimulator {
  private readonly polylines = new Set<Polyline>();

  constructor(private readonly store: ControlStore) {}

  registerPolyline(polyline: Polyline): Unsubscribe {
    this.polylines.add(polyline);
    return () => {
      this.polylines.delete(polyline);
    };
  }

  advanceAlongRoute(distanceMeters: number): boolean {
    const route = this.getRoute();
    if (!route) {
      return false;
    }
    const start = nearestPointOnLine(route, this.getPosition(), IN_METERS);
    const offsetMeters = start.properties.totalDistance + distanceMeters;
    this.setPosition(along(route, offsetMeters, IN_METERS));
    return offsetMeters < length(route, IN_METERS);
  }

  leaveRoute(): void {
    const route = this.getRoute();
    if (!route) {
      return;
    }
    const getDistanceToRoute = (point: Point) =>
      nearestPointOnLine(route, point).properties.pointDistance;
    const farthestPoint = OFF_ROUTE_BEARINGS_DEGREES.map(bearing =>
      destination(
        this.getPosition(),
        OFF_ROUTE_DISTANCE_METERS,
        bearing,
        IN_METERS,
      ),
    ).reduce((farthest, point) =>
      getDistanceToRoute(point) > getDistanceToRoute(farthest)
        ? point
        : farthest,
    );
    this.setPosition(farthestPoint);
  }

  private getRoute() {
    const topmost = [...this.polylines]
      .filter(({coordinates}) => coordinates.length >= 2)
      .sort((first, second) => first.zIndex - second.zIndex)
      .at(-1);
    return topmost && lineString(topmost.coordinates.map(toLngLat));
  }

  private getPosition() {
    return toLngLat(this.store.getState().position);
  }

  private setPosition(point: Point) {
    const [lng = 0, lat = 0] = point.geometry.coordinates;
    this.store.setState({position: {lat, lng}});
  }
}
