import {randomUUID} from 'node:crypto';

import type {
  AddRestroomRequest,
  ClosedReportRequest,
  ConfirmationRequest,
  HoursRange,
  HoursRequest,
} from '../../src/apiTypes.js';
import {MELBOURNE} from './restroomFixtures.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function getDateInDays(dayOffset: number): Date {
  return new Date(Date.now() + dayOffset * DAY_MS);
}

export function createAddRestroomRequest(
  overrides: Partial<AddRestroomRequest> = {},
): AddRestroomRequest {
  return {
    ...createIds(),
    ...MELBOURNE,
    name: 'Depot Loo',
    roomType: 'single',
    keyScheme: 'none',
    listedAttributes: {},
    ...overrides,
  };
}

export function createConfirmationRequest(
  restroomId: string,
  overrides: Partial<ConfirmationRequest> = {},
): ConfirmationRequest {
  return {
    ...createIds(),
    restroomId,
    singleOcc: 'yes',
    answers: {},
    ...overrides,
  };
}

export function createReportRequest(
  overrides: Partial<ClosedReportRequest> = {},
): ClosedReportRequest {
  return {...createIds(), reason: 'closed', ...overrides};
}

export function createHoursRange(
  overrides: Partial<HoursRange> = {},
): HoursRange {
  return {
    day: 1,
    open: '09:00',
    close: '17:00',
    overnight: false,
    ...overrides,
  };
}

export function createHoursRequest(
  overrides: Partial<HoursRequest> = {},
): HoursRequest {
  return {...createIds(), days: [createHoursRange()], ...overrides};
}

export function createDevReceipt({
  purchaseId = randomUUID(),
  expiresAt = getDateInDays(30),
}: {purchaseId?: string; expiresAt?: Date} = {}): string {
  return `dev:monthly:${purchaseId}:${expiresAt.getTime()}`;
}

function createIds() {
  return {id: randomUUID(), installId: randomUUID()};
}
