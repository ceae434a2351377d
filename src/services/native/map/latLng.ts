import type {LatLng} from 'react-native-maps';

import type {Coordinates} from '@/models/apiTypes';

export function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

export function fromLatLng({latitude, longitude}: LatLng): Coordinates {
  return {lat: latitude, lng: longitude};
}
