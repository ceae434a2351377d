import polyline from '@mapbox/polyline';
import * as v from 'valibot';

import {restroomSchema} from '@/atoms/schemas';
import {getCell, getRestroomCell} from '@/models/cells';
import {getDistanceMeters} from '@/models/geometry';

import {offsetPosition, USER_POSITION} from '../builders';
import {CLIENTS} from './clients';

const USER_CELL = getCell(USER_POSITION);
const NEAR = offsetPosition(130, 45);
const FAR = offsetPosition(500, 0);
const UNREACHABLE = offsetPosition(60_000);

describe.each(CLIENTS)('%s', (_, client) => {
  it('answers the health check', async () => {
    await expect(client.checkHealth()).resolves.toBeUndefined();
  });

  it('returns only restrooms of the requested cells', async () => {
    const restrooms = await client.getRestrooms(['00000', USER_CELL]);

    expect([...new Set(restrooms.map(getRestroomCell))]).toEqual([USER_CELL]);
  });

  it('returns restrooms that the phone’s storage reads back unchanged', async () => {
    const restrooms = await client.getRestrooms([USER_CELL]);

    expect(v.parse(v.array(restroomSchema), restrooms)).toEqual(restrooms);
  });

  it('finds a place by the start of its name', async () => {
    const places = await client.searchPlaces({q: 'rich', geohash: USER_CELL});

    expect(places.map(({name}) => name)).toContain('Richmond');
  });

  it('accepts reserved characters in a search', async () => {
    await expect(
      client.searchPlaces({q: 'zzqx & [zq]: 100% (zx), $+#?'}),
    ).resolves.toEqual([]);
  });

  it('returns both walking variants to the fastest destination', async () => {
    const routes = await client.getRoutes({
      origin: USER_POSITION,
      destinations: [FAR, NEAR],
      mode: 'walking',
    });

    expect(routes).toMatchObject([
      {variant: 'fastest', destinationIndex: 1},
      {variant: 'stepFree', destinationIndex: 1},
    ]);
  });

  it('returns one driving route, from depart to arrive', async () => {
    const routes = await client.getRoutes({
      origin: USER_POSITION,
      destinations: [NEAR],
      mode: 'driving',
    });

    expect(
      routes.map(({variant, steps}) => [
        variant,
        steps[0]?.maneuver,
        steps.at(-1)?.maneuver,
      ]),
    ).toEqual([['fastest', 'depart', 'arrive']]);
  });

  it('encodes the route line with precision 6', async () => {
    const [route] = await client.getRoutes({
      origin: USER_POSITION,
      destinations: [NEAR],
      mode: 'walking',
    });

    const [lat = 0, lng = 0] =
      polyline.decode(route?.polyline ?? '', 6)[0] ?? [];
    expect(getDistanceMeters({lat, lng}, USER_POSITION)).toBeLessThan(50);
  });

  it('gives an unreachable destination no duration', async () => {
    const [route] = await client.getRoutes({
      origin: USER_POSITION,
      destinations: [UNREACHABLE, NEAR],
      mode: 'walking',
    });

    expect(route?.destinationDurationsSeconds).toEqual([
      null,
      expect.any(Number),
    ]);
  });

  it('refuses a route with no reachable destination', async () => {
    await expect(
      client.getRoutes({
        origin: USER_POSITION,
        destinations: [UNREACHABLE],
        mode: 'walking',
      }),
    ).rejects.toMatchObject({problem: {status: 422, code: 'no_route'}});
  });

  it('returns a region with its cells’ restrooms and some tiles', async () => {
    const region = await client.getRegion([USER_CELL]);

    expect(region.restrooms).toEqual(await client.getRestrooms([USER_CELL]));
    expect(region.tiles).not.toHaveLength(0);
  });

  it('lists the data sources', async () => {
    const [source] = await client.getSources();

    expect(Object.keys(source ?? {}).sort()).toEqual([
      'attribution',
      'disclaimer',
      'importedAt',
      'name',
      'url',
    ]);
  });
});
