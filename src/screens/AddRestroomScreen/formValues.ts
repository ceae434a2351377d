import type {
  Attribute,
  Coordinates,
  KeyScheme,
  RoomType,
} from '@/models/apiTypes';
import {ATTRIBUTES} from '@/models/attributes';
import type {NewRestroom} from '@/models/newRestroom';

export interface AddRestroomValues {
  /** Null until the pin is placed. */
  position: Coordinates | null;
  name: string;
  roomType: RoomType;
  keyScheme: KeyScheme;
  attributes: Attribute[];
  entranceInstructions: string;
}

export const EMPTY_VALUES: AddRestroomValues = {
  position: null,
  name: '',
  roomType: 'unknown',
  keyScheme: 'none',
  attributes: [],
  entranceInstructions: '',
};

export function toFormValues({
  lat,
  lng,
  name,
  roomType,
  keyScheme,
  listedAttributes,
  entranceInstructions = '',
}: NewRestroom): AddRestroomValues {
  return {
    position: {lat, lng},
    name,
    roomType,
    keyScheme,
    attributes: ATTRIBUTES.filter(attribute => listedAttributes[attribute]),
    entranceInstructions,
  };
}

export function toNewRestroom(
  {
    name,
    roomType,
    keyScheme,
    attributes,
    entranceInstructions,
  }: AddRestroomValues,
  {lat, lng}: Coordinates,
): NewRestroom {
  return {
    lat,
    lng,
    name: name.trim(),
    roomType,
    keyScheme,
    listedAttributes: Object.fromEntries(
      attributes.map(attribute => [attribute, true]),
    ),
    entranceInstructions: entranceInstructions.trim() || undefined,
  };
}
