import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import * as v from 'valibot';

import {restroomSchema} from '@/atoms/schemas';
import type {Coordinates, Restroom} from '@/models/apiTypes';
import {CELL_SIZE_DEGREES, getCell} from '@/models/cells';

import {createNewRestroom} from '../../test/contributionBuilders';

const restroomsResponseSchema = v.object({restrooms: v.array(restroomSchema)});

/** What the server holds in the cell of `position`. */
export async function getServerRestrooms(
  page: Page,
  position: Coordinates,
): Promise<Restroom[]> {
  const response = await page.request.get(
    `/api/restrooms?geohash=${getCell(position)}`,
  );
  return v.parse(restroomsResponseSchema, await response.json()).restrooms;
}

/** The first position east of `origin` whose cell is empty. Each test has its own `origin`, so it can run again and in parallel. */
export async function findEmptyPosition(
  page: Page,
  origin: Coordinates,
): Promise<Coordinates> {
  const restrooms = await getServerRestrooms(page, origin);
  return restrooms.length === 0
    ? origin
    : findEmptyPosition(page, {...origin, lng: origin.lng + CELL_SIZE_DEGREES});
}

/** Adds a restroom as another install would, and returns its position. */
export async function addServerRestroom(
  page: Page,
  origin: Coordinates,
  name: string,
): Promise<Coordinates> {
  const position = await findEmptyPosition(page, origin);
  const data = {
    id: randomUUID(),
    installId: randomUUID(),
    ...createNewRestroom(position, {name}),
  };
  await page.request.post('/api/restrooms', {data, failOnStatusCode: true});
  return position;
}

export async function openDetail(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  await page.getByRole('button', {name: 'Details', exact: true}).click();
}
