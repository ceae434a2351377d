import dayjs from 'dayjs';

import type {
  AddRestroomRequest,
  ClosedReportRequest,
  ConfirmationRequest,
  HoursRequest,
  Restroom,
} from '@/models/apiTypes';
import {type Bounds, isInBounds} from '@/models/geometry';
import {
  createUnconfirmedRestroom,
  findDuplicate,
  isValidName,
} from '@/models/newRestroom';

import {
  applyVotes,
  getUtcDayStart,
  type StoredConfirmation,
} from './applyVotes';
import {createProblemError} from './createProblemError';
import {FakeEntitlements} from './FakeEntitlements';

const COOLDOWN_HOURS = 24;
const REPORT_WINDOW_HOURS = 30 * 24;
const BANNER_REPORT_COUNT = 3;

/** Rectangles stand in for the server's real borders. */
const COUNTRIES: Array<{
  countryCode: string;
  timeZone: string;
  bounds: Bounds;
}> = [
  {
    countryCode: 'AU',
    timeZone: 'Australia/Melbourne',
    bounds: [112, -44, 154, -10],
  },
  {
    countryCode: 'US',
    timeZone: 'America/New_York',
    bounds: [-125, 24, -66, 49],
  },
  {
    countryCode: 'CA',
    timeZone: 'America/Vancouver',
    bounds: [-141, 49, -52, 70],
  },
];

/** The server's data and contribution rules, in memory. */
export class FakeBackend {
  readonly entitlements = new FakeEntitlements();
  /** Every accepted confirmation, including those that a later one replaced. */
  readonly confirmations: StoredConfirmation[] = [];
  readonly closedReports: Array<ClosedReportRequest & {restroomId: string}> =
    [];
  /** The ids of accepted contributions, in order. */
  readonly acceptedIds = new Set<string>();
  private readonly restroomsById = new Map<string, Restroom>();

  constructor(restrooms: readonly Restroom[]) {
    restrooms.forEach(restroom => this.putRestroom(restroom));
  }

  /** Inserts or replaces a restroom with no checks, as an import does. */
  putRestroom(restroom: Restroom): void {
    this.restroomsById.set(restroom.id, restroom);
  }

  getRestroom(restroomId: string): Restroom {
    const restroom = this.restroomsById.get(restroomId);
    if (!restroom) {
      throw createProblemError('not_found');
    }
    return restroom;
  }

  getRestrooms(geohashes: readonly string[]): Restroom[] {
    return [...this.restroomsById.values()].filter(({geohash}) =>
      geohashes.some(prefix => geohash.startsWith(prefix)),
    );
  }

  addRestroom(request: AddRestroomRequest): Restroom {
    return this.applyOnce(request.id, request.id, () => {
      if (!isValidName(request.name)) {
        throw createProblemError('invalid_request');
      }
      const country = COUNTRIES.find(({bounds}) => isInBounds(request, bounds));
      if (!country) {
        throw createProblemError('unsupported_country');
      }
      const restroom = findDuplicate([...this.restroomsById.values()], request);
      if (restroom) {
        throw createProblemError('duplicate_restroom', {restroom});
      }
      return {
        ...createUnconfirmedRestroom(request.id, request, Date.now()),
        countryCode: country.countryCode,
        timeZone: country.timeZone,
      };
    });
  }

  addConfirmation(request: ConfirmationRequest): Restroom {
    const {id, installId, restroomId} = request;
    return this.applyOnce(id, restroomId, () => {
      const restroom = this.getRestroom(restroomId);
      const previous = this.confirmations
        .filter(
          stored =>
            stored.installId === installId && stored.restroomId === restroomId,
        )
        .at(-1);
      const nextAllowedAt =
        previous && dayjs(previous.createdAtMs).add(COOLDOWN_HOURS, 'hour');
      if (nextAllowedAt?.isAfter(Date.now())) {
        throw createProblemError('confirmation_cooldown_active', {
          nextAllowedAt: nextAllowedAt.toISOString(),
        });
      }
      const confirmation = {
        ...request,
        weight: this.entitlements.isSubscriber(installId) ? 2 : 1,
        createdAtMs: Date.now(),
      };
      this.confirmations.push(confirmation);
      return applyVotes(
        previous ? applyVotes(restroom, previous, -1) : restroom,
        confirmation,
        1,
      );
    });
  }

  addClosedReport(restroomId: string, request: ClosedReportRequest): Restroom {
    return this.applyOnce(request.id, restroomId, () => {
      const restroom = this.getRestroom(restroomId);
      const presetReportCount =
        restroom.closedReports - this.countClosureReporters(restroomId);
      this.closedReports.push({...request, restroomId});
      const closedReports =
        presetReportCount + this.countClosureReporters(restroomId);
      const bannerEnd =
        closedReports >= BANNER_REPORT_COUNT
          ? dayjs().add(REPORT_WINDOW_HOURS, 'hour').toISOString()
          : null;
      return {
        ...restroom,
        closedReports,
        reportedClosedUntil: restroom.reportedClosedUntil ?? bannerEnd,
      };
    });
  }

  editHours(restroomId: string, {id, installId, days}: HoursRequest): Restroom {
    return this.applyOnce(id, restroomId, () => {
      const restroom = this.getRestroom(restroomId);
      if (!this.entitlements.isSubscriber(installId)) {
        throw createProblemError('subscription_required');
      }
      if (
        days.length === 0 ||
        days.some(({open, close, overnight}) =>
          overnight ? close > open : close <= open,
        )
      ) {
        throw createProblemError('invalid_hours');
      }
      return {
        ...restroom,
        hours: {
          hoursType: 'weekly',
          days,
          editedAt: getUtcDayStart(Date.now()),
        },
      };
    });
  }

  private applyOnce(
    contributionId: string,
    restroomId: string,
    getUpdatedRestroom: () => Restroom,
  ): Restroom {
    if (!this.acceptedIds.has(contributionId)) {
      this.putRestroom(getUpdatedRestroom());
      this.acceptedIds.add(contributionId);
    }
    return this.getRestroom(restroomId);
  }

  private countClosureReporters(restroomId: string): number {
    const reports = this.closedReports.filter(
      report =>
        report.restroomId === restroomId &&
        ['closed', 'removed'].includes(report.reason),
    );
    return new Set(reports.map(({installId}) => installId)).size;
  }
}
