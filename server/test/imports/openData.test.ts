import {describe, expect, it} from 'vitest';

import {importOpenData} from '../../src/imports/restrooms/openData.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';
import {setUpImportDatabase} from './importDatabase.js';

const {pool, settings, listRestrooms, listNames} = setUpImportDatabase();

describe("an operator's mapping", () => {
  function importWithMapping(overrides: object) {
    const mapping = {
      source: {
        id: 'springfield',
        name: 'Springfield',
        attribution: '© Springfield',
      },
      columns: {name: 'name', position: {latitude: 'y', longitude: 'x'}},
      ...overrides,
    };
    return importOpenData({
      pool,
      settings,
      filePaths: [
        writeTemporaryFile(
          'sites.csv',
          'name,kind,y,x\nPlaza,restroom,39.8,-89.6\nMall,fountain,39.9,-89.6\n',
        ),
      ],
      mappingPath: writeTemporaryFile('mapping.json', JSON.stringify(mapping)),
    });
  }

  it('imports only the rows that match keepWhen', async () => {
    await importWithMapping({
      keepWhen: [{column: 'kind', equals: ['Restroom']}],
    });

    expect(await listNames()).toEqual(['Plaza']);
  });

  it('shows a new source name on unchanged restrooms', async () => {
    await importWithMapping({});

    await importWithMapping({
      source: {
        id: 'springfield',
        name: 'Parks Office',
        attribution: '© Springfield',
      },
    });

    expect((await listRestrooms())[0]?.sourceName).toBe('Parks Office');
  });

  it.each([
    ['Unrecognized key: "keep"', {keep: []}],
    [
      'rules[0].set.roomType',
      {rules: [{when: [], set: {roomType: 'private'}}]},
    ],
    ['needs a value in "equals" or "contains"', {openWhen: [{column: 'kind'}]}],
    ['must not contain U+0000', {columns: {name: 'na\0me'}}],
    ['has no columns.position', {columns: {name: 'name'}}],
    [
      'has no usable row',
      {columns: {position: {latitude: 'x', longitude: 'y'}}},
    ],
  ])('is refused with the message %j', async (expectedMessage, overrides) => {
    await expect(importWithMapping(overrides)).rejects.toThrow(expectedMessage);
  });
});
