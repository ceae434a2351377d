import type {Attribute, AttributeTally, Restroom} from './apiTypes';

export const ATTRIBUTE_GROUPS = [
  {
    name: 'privacy',
    attributes: ['singleOccupancy', 'secureLock', 'enclosedSink'],
  },
  {
    name: 'access',
    attributes: ['wheelchair', 'powerChair', 'flatThreshold', 'truckParking'],
  },
  {
    name: 'care',
    attributes: [
      'flatChangingSpace',
      'adultChangingTable',
      'universalChangingTable',
      'shower',
    ],
  },
] as const;

/** In the order that every screen lists them. */
export const ATTRIBUTES: readonly Attribute[] = ATTRIBUTE_GROUPS.flatMap(
  group => group.attributes,
);

const MIN_DECIDING_WEIGHT = 2;

export type AttributeState = 'confirmed' | 'absent' | 'unknown';

export function findTally(
  restroom: Restroom,
  attribute: Attribute,
): AttributeTally | undefined {
  return restroom.tallies.find(tally => tally.attribute === attribute);
}

export function getAttributeState(
  restroom: Restroom,
  attribute: Attribute,
): AttributeState {
  const tally = findTally(restroom, attribute);
  if (!tally) {
    return 'unknown';
  }
  const {yesWeight, noWeight} = tally;
  if (yesWeight >= MIN_DECIDING_WEIGHT && yesWeight > noWeight) {
    return 'confirmed';
  }
  if (noWeight >= MIN_DECIDING_WEIGHT && noWeight > yesWeight) {
    return 'absent';
  }
  return 'unknown';
}

export function isConfirmed(restroom: Restroom, attribute: Attribute): boolean {
  return getAttributeState(restroom, attribute) === 'confirmed';
}

/** A source states the attribute, and visitors have decided nothing. */
export function isListedOnly(
  restroom: Restroom,
  attribute: Attribute,
): boolean {
  return (
    restroom.listedAttributes[attribute] === true &&
    getAttributeState(restroom, attribute) === 'unknown'
  );
}
