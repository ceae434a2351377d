import {describe, expect, it} from 'vitest';

import {setUpContributionApi} from '../support/contributionApi.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const SYDNEY = {lat: -33.8688, lng: 151.2093};
const MELBOURNE_CELL_URL = '/restrooms?geohash=r1r0f';

const {pool, api, postConfirmation, getCellRestrooms} = setUpContributionApi();

describe('GET /restrooms', () => {
  it('returns an empty list for an empty cell', async () => {
    expect(await getCellRestrooms()).toEqual([]);
  });

  it('returns only the restrooms in the cell', async () => {
    const restroom = await insertRestroom(pool);
    await insertRestroom(pool, SYDNEY);

    expect(await getCellRestrooms()).toEqual([restroom]);
  });

  it('returns several cells in geohash order', async () => {
    const restrooms = [
      await insertRestroom(pool),
      await insertRestroom(pool, SYDNEY),
    ];

    const {body} = await api.get('/restrooms?geohash=r3gx2&geohash=r1r0f');

    expect(body).toEqual({restrooms});
  });

  it('returns a restroom once when prefixes repeat or overlap', async () => {
    const {geohash} = await insertRestroom(pool);

    const {body} = await api
      .get('/restrooms')
      .query({geohash: ['r1r0f', geohash, 'r1r0f']});

    expect(body.restrooms).toHaveLength(1);
  });

  it('accepts 64 cells', async () => {
    await insertRestroom(pool);

    const {body} = await api
      .get('/restrooms')
      .query({geohash: Array(64).fill('r1r0f')});

    expect(body.restrooms).toHaveLength(1);
  });

  it.each([
    ['no geohash', {}],
    ['4 characters', {geohash: 'r1r0'}],
    ['13 characters', {geohash: 'r1r0fr1r0fr1r'}],
    ['a letter outside the alphabet', {geohash: 'r1r0a'}],
    ['65 cells', {geohash: Array(65).fill('r1r0f')}],
    ['an unknown parameter', {geohash: 'r1r0f', needs: 'wheelchair'}],
  ])('refuses %s', async (_description, query) => {
    const {body} = await api.get('/restrooms').query(query);

    expect(body).toMatchObject({status: 400, code: 'invalid_request'});
  });

  it.each([
    ['gzip', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', undefined],
  ])(
    'answers Accept-Encoding "%s" with %s',
    async (acceptEncoding, expectedEncoding) => {
      await Promise.all([insertRestroom(pool), insertRestroom(pool)]);

      const {headers, body} = await api
        .get(MELBOURNE_CELL_URL)
        .set('Accept-Encoding', acceptEncoding);

      expect(headers['content-encoding']).toBe(expectedEncoding);
      expect(body.restrooms).toHaveLength(2);
    },
  );

  it('tells caches that the body depends on Accept-Encoding', async () => {
    const {headers} = await api.get(MELBOURNE_CELL_URL);

    expect(headers.vary).toBe('Accept-Encoding');
  });

  it('answers 304 while the cell is unchanged', async () => {
    await Promise.all([insertRestroom(pool), insertRestroom(pool)]);
    const {etag = ''} = (await api.get(MELBOURNE_CELL_URL)).headers;

    const {status} = await api
      .get(MELBOURNE_CELL_URL)
      .set('If-None-Match', etag);

    expect(status).toBe(304);
  });

  it('changes the ETag after a confirmation', async () => {
    const {id} = await insertRestroom(pool);
    const {etag = ''} = (await api.get(MELBOURNE_CELL_URL)).headers;
    await postConfirmation(id);

    const {status} = await api
      .get(MELBOURNE_CELL_URL)
      .set('If-None-Match', etag);

    expect(status).toBe(200);
  });
});
