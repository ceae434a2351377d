import type {Pool} from 'pg';

import type {Settings} from '../settings.js';

export type FileImportInput = {
  pool: Pool;
  settings: Pick<Settings, 'supportedCountries'>;
  filePaths: string[];
  /** Accepts input that would otherwise be refused as truncated. */
  allowRemovals?: boolean;
};
