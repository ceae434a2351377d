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
  }
}

/** Migrates one template database per run, which createTestDatabase copies. */
export async function setup(project: TestProject) {
  const databaseName = generateDatabaseName();
  await createTemplateDatabase(databaseName).catch((error: unknown) => {
    throw new Error(describeError(error));
  });
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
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
