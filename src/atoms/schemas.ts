import * as v from 'valibot';

import type {Restroom} from '@/models/apiTypes';
import {ATTRIBUTES} from '@/models/attributes';
import {ROOM_TYPES} from '@/models/filters';
import {KEY_SCHEMES} from '@/models/keyAccess';

export const attributeSchema = v.picklist(ATTRIBUTES);
export const keySchemeSchema = v.picklist(KEY_SCHEMES);
export const roomTypeSchema = v.picklist(ROOM_TYPES);
export const coordinatesSchema = v.object({lat: v.number(), lng: v.number()});
export const listedAttributesSchema = v.record(attributeSchema, v.boolean());
export const hoursRangeSchema = v.object({
  day: v.number(),
  open: v.string(),
  close: v.string(),
  overnight: v.boolean(),
});

export const restroomSchema: v.GenericSchema<unknown, Restroom> = v.object({
  ...coordinatesSchema.entries,
  id: v.string(),
  name: v.nullable(v.string()),
  roomType: roomTypeSchema,
  countryCode: v.string(),
  geohash: v.string(),
  timeZone: v.string(),
  keyScheme: keySchemeSchema,
  afterHoursKeyScheme: keySchemeSchema,
  keyScope: v.picklist(['facility', 'accessibleRoom']),
  accessType: v.picklist([
    'public',
    'customersOnly',
    'staffKeyRequired',
    'unknown',
  ]),
  hasFee: v.nullable(v.boolean()),
  sourceType: v.picklist(['import', 'publicTyped', 'community']),
  sourceName: v.nullable(v.string()),
  singleOccConfirmed: v.boolean(),
  tallies: v.array(
    v.object({
      attribute: attributeSchema,
      yesWeight: v.number(),
      noWeight: v.number(),
      yesCount: v.number(),
      noCount: v.number(),
      lastConfirmedAt: v.string(),
    }),
  ),
  listedAttributes: listedAttributesSchema,
  hours: v.nullable(
    v.variant('hoursType', [
      v.object({hoursType: v.literal('daylight')}),
      v.object({
        hoursType: v.literal('weekly'),
        days: v.array(hoursRangeSchema),
        editedAt: v.nullable(v.string()),
      }),
    ]),
  ),
  hoursNote: v.nullable(v.string()),
  entranceInstructions: v.nullable(v.string()),
  closedReports: v.number(),
  reportedClosedUntil: v.nullable(v.string()),
  createdAt: v.string(),
});
