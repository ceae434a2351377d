import {expect, it} from 'vitest';

import {createSourcesRouter} from '../../src/sources/sourcesRouter.js';
import {setUpImportDatabase} from '../imports/importDatabase.js';
import {
  createOsmToilet,
  createToiletMapRow,
} from '../imports/importFixtures.js';
import {createTestApp} from '../support/testApp.js';

const {pool, importToiletMapRows, importOsmFeatures} = setUpImportDatabase();
const api = createTestApp({routers: [createSourcesRouter(pool)]});

it('lists no source before the first import', async () => {
  const {body} = await api.get('/sources').expect(200);

  expect(body).toEqual({sources: []});
});

it("gives each imported source's attribution and disclaimer", async () => {
  await importOsmFeatures([createOsmToilet('n1')]);
  await importToiletMapRows([createToiletMapRow(0)]);

  const {body} = await api.get('/sources').expect(200);

  expect(body.sources).toMatchObject([
    {
      name: 'National Public Toilet Map',
      disclaimer: expect.stringContaining('accuracy, currency or completeness'),
    },
    {
      name: 'OpenStreetMap',
      attribution: expect.stringContaining('© OpenStreetMap contributors'),
      disclaimer: null,
    },
  ]);
});

it('keeps importedAt after an import that changes nothing', async () => {
  await importToiletMapRows([createToiletMapRow(0)]);
  const {body: expectedBody} = await api.get('/sources');
  await importToiletMapRows([createToiletMapRow(0)]);

  const {body} = await api.get('/sources').expect(200);

  expect(body).toEqual(expectedBody);
});
