import type {Page} from '@playwright/test';

import {EMPTY_PROFILE} from '@/atoms/profile';
import {ATTRIBUTES} from '@/models/attributes';

import {expect, test} from './support/fixtures';
import {openDetail} from './support/restrooms';

const PROFILE_PATTERN = new RegExp(
  [
    ...ATTRIBUTES,
    'needs',
    'keyScheme',
    'RADAR',
    'discreet',
    'socialDiscretion',
  ].join('|'),
  'i',
);

/** Each API request with its headers and body. Only the preview loads tiles: on a phone, Google draws the map. */
function recordRequests(page: Page): string[] {
  const requests: string[] = [];
  page.on('request', request => {
    if (/\/api\/(?!tiles)/.test(request.url())) {
      requests.push(
        JSON.stringify([
          request.method(),
          request.url(),
          request.headers(),
          request.postData(),
        ]),
      );
    }
  });
  return requests;
}

async function followRoute(page: Page, buttonName: RegExp): Promise<void> {
  const routeResponse = page.waitForResponse('/api/route');
  await page.getByRole('button', {name: buttonName}).click();
  await routeResponse;
  await page.getByRole('button', {name: 'End', exact: true}).click();
}

async function browseAndNavigate(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^Collins Arcade/}).waitFor();
  await page.waitForLoadState('networkidle');
  await followRoute(page, /^(Emergency|Nearest)$/);
  await openDetail(page, 'Collins Arcade');
  await followRoute(page, /^Navigate/);
}

test('check 11: no request contains a profile field', async ({app, page}) => {
  const requests = recordRequests(page);
  await app.open({
    storedValues: {profile: {...EMPTY_PROFILE, keyScheme: 'RADAR'}},
  });

  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^My needs/}).click();
  await page.getByRole('switch', {name: 'Wheelchair access'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('switch', {name: 'Discreet mode'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await browseAndNavigate(page);

  expect(requests.join()).toContain('/api/route');
  expect(requests.join()).not.toMatch(PROFILE_PATTERN);
});

test('two different profiles send byte-identical requests', async ({
  app,
  page,
}) => {
  const requests = recordRequests(page);
  await app.open();
  await browseAndNavigate(page);
  const requestsWithoutNeeds = requests.splice(0);

  await app.open({
    storedValues: {
      profile: {...EMPTY_PROFILE, needs: ATTRIBUTES, discreet: true},
    },
  });
  await browseAndNavigate(page);

  expect(requests).toEqual(requestsWithoutNeeds);
});
