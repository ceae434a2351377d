import type {Page} from '@playwright/test';

import type {TourDriver} from './TourDriver';
import {
  MIN_SUSPENDED_DELAY_MS,
  withTimeoutsSuspended,
} from './withTimeoutsSuspended';

const SERVER_PROBLEM = {
  status: 500,
  code: 'internal_error',
  title: 'Internal error',
  detail: 'Injected by a test.',
};

/** Answers requests to `path` with status 500, until `page.unrouteAll()`. */
export async function failRequests(page: Page, path: string): Promise<void> {
  await page.route(
    url => url.pathname === `/api${path}`,
    route =>
      route.fulfill({status: SERVER_PROBLEM.status, json: SERVER_PROBLEM}),
  );
}

/** A request that starts during `action` is answered after `action` ends. */
export function withRequestsPending(
  {app, page}: TourDriver,
  action: () => Promise<void>,
): Promise<void> {
  return withTimeoutsSuspended(page, async () => {
    await app.setControls({latencyMs: MIN_SUSPENDED_DELAY_MS});
    await action();
    await app.setControls({latencyMs: 0});
  });
}
