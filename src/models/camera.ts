import type {Place, PlaceType} from './apiTypes';
import {type Camera, toCoordinates} from './geometry';

/** Shows a few minutes' walk in each direction. */
export const STREET_ZOOM = 16;
export const CITY_ZOOM = 13;

const ZOOM_BY_PLACE_TYPE: Record<PlaceType, number> = {
  city: CITY_ZOOM,
  town: 14,
  suburb: 14.5,
  postalCode: 14,
  park: 15.5,
  street: STREET_ZOOM,
  station: 17,
  landmark: 17,
};

const UNITED_STATES_CAMERA: Camera = {center: {lat: 39, lng: -97}, zoom: 3};
const CAMERA_BY_COUNTRY: Record<string, Camera> = {
  AU: {center: {lat: -27, lng: 134}, zoom: 3.5},
  CA: {center: {lat: 55, lng: -96}, zoom: 3},
};

export function getPlaceCamera(place: Place): Camera {
  return {
    center: toCoordinates(place),
    zoom: ZOOM_BY_PLACE_TYPE[place.placeType],
  };
}

export function getCountryCamera(countryCode: string): Camera {
  return CAMERA_BY_COUNTRY[countryCode] ?? UNITED_STATES_CAMERA;
}
