import {PixelRatio, Platform} from 'react-native';
import {Polyline} from 'react-native-maps';

import {getDistanceMeters} from '@/models/geometry';

import type {MapPolylineProps} from '../../nativeViews';
import {toLatLng} from './latLng';

const MIN_DASH_METERS = 3;
const MAX_DASH_COUNT = 40;

/** Android measures the pattern in pixels. iOS measures it in meters, and allocates a span for each dash. */
function getDashPattern({coordinates, width}: MapPolylineProps): number[] {
  if (Platform.OS === 'android') {
    const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);
    return [widthPx, 2 * widthPx];
  }
  const lengthMeters = coordinates.reduce(
    (totalMeters, point, index) =>
      totalMeters + getDistanceMeters(coordinates[index - 1] ?? point, point),
    0,
  );
  const dashMeters = Math.max(
    MIN_DASH_METERS,
    lengthMeters / (2 * MAX_DASH_COUNT),
  );
  return [dashMeters, dashMeters];
}

export function GooglePolyline(props: MapPolylineProps) {
  const {coordinates, color, width, zIndex, isDashed} = props;
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      lineCap="round"
      lineDashPattern={isDashed ? getDashPattern(props) : undefined}
      lineJoin="round"
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  );
}
