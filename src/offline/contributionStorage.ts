import * as v from 'valibot';

import {
  attributeSchema,
  coordinatesSchema,
  hoursRangeSchema,
  keySchemeSchema,
  listedAttributesSchema,
  restroomSchema,
  roomTypeSchema,
} from '@/atoms/schemas';
import {
  readStoredValue,
  type StorageKey,
  writeStoredValue,
} from '@/atoms/storage';
import {
  ANSWERS,
  CLOSED_REPORT_REASONS,
  type ContributionState,
} from '@/models/contributions';
import type {StorageService} from '@/services/deviceServices';

const LIST_NAMES = ['pending', 'refusals', 'ownConfirmations'] as const;

const STORAGE_KEYS: Record<keyof ContributionState, StorageKey> = {
  pending: 'contributionQueue',
  refusals: 'contributionRefusals',
  ownConfirmations: 'ownConfirmations',
};

const answersSchema = v.record(attributeSchema, v.picklist(ANSWERS));

const sharedEntries = {
  id: v.string(),
  restroom: v.object({id: v.string(), name: v.nullable(v.string())}),
  createdAtMs: v.number(),
};

const contributionSchema = v.variant('kind', [
  v.object({
    ...sharedEntries,
    kind: v.literal('newRestroom'),
    fields: v.object({
      ...coordinatesSchema.entries,
      name: v.string(),
      roomType: roomTypeSchema,
      keyScheme: keySchemeSchema,
      listedAttributes: listedAttributesSchema,
      entranceInstructions: v.optional(v.string()),
    }),
  }),
  v.object({
    ...sharedEntries,
    kind: v.literal('confirmation'),
    answers: answersSchema,
  }),
  v.object({
    ...sharedEntries,
    kind: v.literal('closedReport'),
    reason: v.picklist(CLOSED_REPORT_REASONS),
  }),
  v.object({
    ...sharedEntries,
    kind: v.literal('hours'),
    days: v.array(hoursRangeSchema),
  }),
]);

const refusalSchema = v.object({
  contribution: contributionSchema,
  code: v.string(),
  existingRestroom: v.optional(restroomSchema),
  heldConfirmation: v.optional(contributionSchema),
});

const ownConfirmationSchema = v.object({
  restroomId: v.string(),
  answers: answersSchema,
  nextAllowedAtMs: v.number(),
});

/** Validates each item by itself, so that a corrupt one leaves the others. */
function readValidItems<Item>(
  storage: StorageService,
  key: StorageKey,
  itemSchema: v.GenericSchema<unknown, Item>,
): Item[] {
  return readStoredValue(storage, key, v.array(v.unknown()), []).flatMap(
    item => {
      const result = v.safeParse(itemSchema, item);
      return result.success ? [result.output] : [];
    },
  );
}

export function readContributionState(
  storage: StorageService,
): ContributionState {
  return {
    pending: readValidItems(storage, STORAGE_KEYS.pending, contributionSchema),
    refusals: readValidItems(storage, STORAGE_KEYS.refusals, refusalSchema),
    ownConfirmations: readValidItems(
      storage,
      STORAGE_KEYS.ownConfirmations,
      ownConfirmationSchema,
    ),
  };
}

/** Writes a list that shrank last, so that a crash between two writes repeats an item instead of losing it. */
export function writeContributionState(
  storage: StorageService,
  previous: ContributionState,
  next: ContributionState,
): void {
  const getGrowth = (name: keyof ContributionState) =>
    next[name].length - previous[name].length;
  LIST_NAMES.filter(name => next[name] !== previous[name])
    .sort((first, second) => getGrowth(second) - getGrowth(first))
    .forEach(name => writeStoredValue(storage, STORAGE_KEYS[name], next[name]));
}
