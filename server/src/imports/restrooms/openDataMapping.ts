import {createReadStream} from 'node:fs';
import {json} from 'node:stream/consumers';

import {z} from 'zod';

import {
  accessTypeValues,
  attributeValues,
  keySchemeValues,
  keyScopeValues,
  roomTypeValues,
} from '../../generated/api.js';
import {ImportError} from '../ImportError.js';

const text = z
  .string()
  .trim()
  .min(1)
  .refine(value => !value.includes('\0'), 'Text must not contain U+0000');
const columnList = z.preprocess(value => [value].flat(), z.array(text).min(1));
const keyScheme = z.enum(keySchemeValues);

const conditionSchema = z
  .strictObject({
    column: text,
    equals: z.array(z.string().trim().toLowerCase()).default([]),
    contains: z.array(text.toLowerCase()).default([]),
  })
  .refine(
    ({equals, contains}) => equals.length + contains.length > 0,
    'A condition needs a value in "equals" or "contains"',
  );

const ruleSchema = z.strictObject({
  when: z.array(conditionSchema),
  set: z
    .strictObject({
      roomType: z.enum(roomTypeValues),
      accessType: z.enum(accessTypeValues),
      keyScheme,
      keyScope: z.enum(keyScopeValues),
      afterHoursKeyScheme: keyScheme,
      hasFee: z.boolean(),
      hoursNote: text,
      listedAttributes: z.partialRecord(z.enum(attributeValues), z.boolean()),
    })
    .partial(),
});

const mappingSchema = z.strictObject({
  source: z.strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    name: text,
    attribution: text,
    disclaimer: text.optional(),
    url: z.url({protocol: /^https?$/}).optional(),
  }),
  columns: z.strictObject({
    id: text.optional(),
    name: columnList.default([]),
    position: z
      .union([text, z.strictObject({latitude: text, longitude: text})])
      .optional(),
    entranceInstructions: columnList.default([]),
    hours: z.union([text, z.record(text, text)]).optional(),
  }),
  keepWhen: z.array(conditionSchema).default([]),
  openWhen: z.array(conditionSchema).default([]),
  rules: z.array(ruleSchema).default([]),
});

export type Condition = z.output<typeof conditionSchema>;
export type OpenDataMapping = z.output<typeof mappingSchema>;

export async function readMapping(
  mappingPath: string,
): Promise<OpenDataMapping> {
  const value = await json(createReadStream(mappingPath)).catch(
    (error: Error) => {
      throw new ImportError(
        `${mappingPath} cannot be read as JSON: ${error.message}`,
      );
    },
  );
  const result = mappingSchema.safeParse(value);
  if (!result.success) {
    throw new ImportError(
      `${mappingPath} is not a valid mapping:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

export function listMappedColumns(mapping: OpenDataMapping): string[] {
  const {columns, keepWhen, openWhen, rules} = mapping;
  const conditions = [
    ...keepWhen,
    ...openWhen,
    ...rules.flatMap(rule => rule.when),
  ];
  const fieldColumns = Object.values(columns).flatMap(value =>
    typeof value === 'string' ? value : Object.values(value),
  );
  return [
    ...new Set([...fieldColumns, ...conditions.map(({column}) => column)]),
  ];
}
