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

/** The limit that openapi.yaml sets for users. */
const MAX_INSTRUCTIONS_LENGTH = 500;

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
      .max(MAX_INSTRUCTIONS_LENGTH)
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
  )
  .refine(
    ({has = [], lacks = []}) =>
      !has.some(attribute => lacks.includes(attribute)),
    '--has and --lacks must not share an attribute',
  );

/** Names the option as the moderator typed it: `--room-type` for `roomType`. */
function formatIssue({path: [fieldName], message}: z.core.$ZodIssue): string {
  if (typeof fieldName !== 'string') {
    return message;
  }
  return `--${fieldName.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${message}`;
}

/** Turns the options of `moderate correct` into source record fields. */
export function parseCorrection(
  options: unknown,
  supportedCountries: readonly string[],
): Partial<SourceRecordFields> {
  const result = correctionSchema.safeParse(options);
  if (!result.success) {
    throw new Error(result.error.issues.map(formatIssue).join('\n'));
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
