import * as v from 'valibot';

import type {StorageService} from '@/services/deviceServices';

/** Every key in the phone's storage. Each holds one JSON value, validated by its atom's schema. */
export type StorageKey =
  | 'categoryFilter'
  | 'contributionQueue'
  | 'contributionRefusals'
  | 'entitlement'
  | 'hasCompletedFirstRun'
  | 'installId'
  | 'isSpeechEnabled'
  | 'language'
  | 'lastCamera'
  | 'offlineRegions'
  | 'ownConfirmations'
  | 'profile'
  | 'purchase'
  | 'recentSearches'
  | 'regionDownloads'
  | 'restroomCache'
  | 'storageVersion'
  | 'unitSystem';

type Migration = (storage: StorageService) => void;

const FIRST_STORAGE_VERSION = 1;

/** The migration at index 0 converts version 1 to 2, and so on. Append one when a stored shape changes. */
const MIGRATIONS: readonly Migration[] = [];

/** Returns `defaultValue` for a missing or corrupt value, and leaves every other key alone. */
export function readStoredValue<Value>(
  storage: StorageService,
  key: StorageKey,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: Value,
): Value {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    storage.getString(key),
  );
  return result.success ? result.output : defaultValue;
}

export function writeStoredValue(
  storage: StorageService,
  key: StorageKey,
  value: unknown,
): void {
  storage.set(key, JSON.stringify(value));
}

export function migrateStorage(
  storage: StorageService,
  migrations = MIGRATIONS,
): void {
  const currentVersion = FIRST_STORAGE_VERSION + migrations.length;
  let version = readStoredValue(
    storage,
    'storageVersion',
    v.number(),
    currentVersion,
  );
  writeStoredValue(storage, 'storageVersion', version);
  for (const migrate of migrations.slice(version - FIRST_STORAGE_VERSION)) {
    migrate(storage);
    version += 1;
    writeStoredValue(storage, 'storageVersion', version);
  }
}
