import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import type {TestProject} from 'vitest/node';

import {describeError} from '../../src/database/databaseErrors.js';
import {runMigrations} from '../../src/database/migrations.js';
import {
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
  runAdminStatement,
} from './databaseServer.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
    temporaryDirectory: string;
  }
}

/** Creates the template that createTestDatabase copies, and the parent of every temporary directory. */
export async function setup(project: TestProject) {
  const databaseName = generateDatabaseName();
  await createTemplateDatabase(databaseName).catch((error: unknown) => {
    throw new Error(describeError(error));
  });
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'alcove-test-'));
  project.provide('templateDatabaseName', databaseName);
  project.provide('temporaryDirectory', temporaryDirectory);
  return async () => {
    await rm(temporaryDirectory, {recursive: true});
    await dropDatabase(databaseName);
  };
}

async function createTemplateDatabase(databaseName: string): Promise<void> {
  await runAdminStatement(`CREATE DATABASE ${databaseName}`);
  try {
    await runMigrations(getDatabaseUrl(databaseName));
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
}
