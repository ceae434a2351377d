import {z} from 'zod';

import type {ListedAttributes} from '../apiTypes.js';
import {
  accessTypeValues,
  attributeValues,
  keySchemeValues,
  keyScopeValues,
  roomTypeValues,
} from '../generated/api.js';
import {requireSupportedPosition} from '../restrooms/addRestroom.js';
import {parseName, parseText} from '../restrooms/restroomText.js';
import type {SourceRecordFields} from '../restrooms/sourceRecords.js';

const correctionSchema = z
  .object({
    name: z.string().transform(parseName),
    lat: z.coerce.number().min(-90).max(90),
    lng: z.coerce.number().min(-180).max(180),
    roomType: z.enum(roomTypeValues),
    keyScheme: z.enum(keySchemeValues),
    keyScope: z.enum(keyScopeValues),
    accessType: z.enum(accessTypeValues),
    entranceInstructions: z
      .string()
      .transform(text => parseText('entranceInstructions', text) || null),
    has: z.array(z.enum(attributeValues)),
    lacks: z.array(z.enum(attributeValues)),
  })
  .partial()
  .refine(
    options => Object.keys(options).length > 0,
    'give at least one field to correct',
  )
  .refine(
    ({lat, lng}) => (lat === undefined) === (lng === undefined),
    'give --lat and --lng together',
  );

/** Turns the options of `moderate correct` into source record fields. */
export function parseCorrection(
  options: unknown,
  supportedCountries: readonly string[],
): Partial<SourceRecordFields> {
  const result = correctionSchema.safeParse(options);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  const {lat, lng, has = [], lacks = [], ...fields} = result.data;
  const listedAttributes: ListedAttributes = Object.fromEntries([
    ...has.map(attribute => [attribute, true]),
    ...lacks.map(attribute => [attribute, false]),
  ]);
  const position =
    lat === undefined || lng === undefined
      ? {}
      : requireSupportedPosition({lat, lng}, supportedCountries);
  return {...fields, ...position, listedAttributes};
}
