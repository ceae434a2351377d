import dayjs from 'dayjs';

import type {ApiClient} from '@/api/ApiClient';
import {
  ApiProblemError,
  getRetryAfterMs,
  isRefusal,
  isTemporaryFailure,
} from '@/api/errors';
import type {Problem, Restroom} from '@/models/apiTypes';
import type {Contribution, ContributionState} from '@/models/contributions';
import {
  acceptContribution,
  postponeRestroom,
  refuseContribution,
} from '@/models/contributionTransitions';

import {BackoffTimer} from './BackoffTimer';
import {sendContributionRequest} from './contributionRequests';

/** So many failing restrooms mean that the fault is not in one contribution. */
const MAX_FAILURES_PER_RUN = 3;

/** After so many failed verifications in a row, the queue is sent without one. */
const MAX_VERIFICATION_FAILURE_COUNT = 3;
const VERIFICATION_TIMEOUT_MS = 15_000;

/** How long an edit that needs the subscription outlasts a store outage. */
const UNVERIFIED_EDIT_RETENTION_HOURS = 72;

export type SendStatus = 'idle' | 'sending' | 'waitingToRetry';

interface SenderDependencies {
  apiClient: ApiClient;
  getInstallId: () => string;
  getState: () => ContributionState;
  updateState: (
    update: (state: ContributionState) => ContributionState,
  ) => void;
  verifyPendingPurchase: () => Promise<void>;
  /** Receives each restroom that an answer carries. */
  onRestroom?: (restroom: Restroom) => void;
  onRefusal?: (contribution: Contribution) => void;
  onStatusChange?: (status: SendStatus) => void;
}

/** Sends pending contributions one at a time, and retries with backoff. It needs neither React nor a phone. */
export class ContributionSender {
  private isStarted = false;
  private isSending = false;
  private isRetryAfterActive = false;
  private verificationFailureCount = 0;
  private readonly retryTimer = new BackoffTimer(() => {
    this.isRetryAfterActive = false;
    void this.sendPending();
  });

  constructor(private readonly dependencies: SenderDependencies) {}

  /** Resolves when the first run ends. */
  start(): Promise<void> {
    this.isStarted = true;
    return this.sendPending();
  }

  /** An answer that arrives while stopped is ignored, and its contribution is resent after `start`. */
  stop(): void {
    this.isStarted = false;
    this.isRetryAfterActive = false;
    this.verificationFailureCount = 0;
    this.retryTimer.reset();
  }

  /** Does nothing during a run, which also sends what is queued meanwhile, or during a Retry-After. */
  async sendPending(): Promise<void> {
    const {getState, onStatusChange} = this.dependencies;
    if (
      !this.isStarted ||
      this.isSending ||
      this.isRetryAfterActive ||
      getState().pending.length === 0
    ) {
      return;
    }
    this.isSending = true;
    onStatusChange?.('sending');
    let retryAfterMs = 0;
    try {
      const isVerified = await this.verifyPurchase();
      this.verificationFailureCount = isVerified
        ? 0
        : this.verificationFailureCount + 1;
      if (
        isVerified ||
        this.verificationFailureCount >= MAX_VERIFICATION_FAILURE_COUNT
      ) {
        retryAfterMs = await this.sendInOrder();
      }
    } finally {
      this.finishRun(retryAfterMs);
    }
  }

  /** Resolves false when a purchase may still be unknown to the server. */
  private verifyPurchase(): Promise<boolean> {
    return new Promise(resolve => {
      const timeout = setTimeout(() => resolve(false), VERIFICATION_TIMEOUT_MS);
      this.dependencies
        .verifyPendingPurchase()
        .finally(() => clearTimeout(timeout))
        .then(
          () => resolve(true),
          (error: unknown) => resolve(!isTemporaryFailure(error)),
        );
    });
  }

  /** Resolves with the Retry-After that ended the run, or 0. */
  private async sendInOrder(): Promise<number> {
    const {getState, updateState} = this.dependencies;
    const failedRestroomIds = new Set<string>();
    while (this.isStarted && failedRestroomIds.size < MAX_FAILURES_PER_RUN) {
      const contribution = getState().pending.find(
        ({restroom}) => !failedRestroomIds.has(restroom.id),
      );
      if (!contribution) {
        break;
      }
      try {
        await this.sendContribution(contribution);
      } catch (error) {
        const retryAfterMs = getRetryAfterMs(error);
        if (retryAfterMs > 0 || !this.isStarted) {
          return retryAfterMs;
        }
        failedRestroomIds.add(contribution.restroom.id);
        updateState(state => postponeRestroom(state, contribution.restroom.id));
      }
    }
    return 0;
  }

  /** Rejects when the contribution has to be sent again. */
  private async sendContribution(contribution: Contribution): Promise<void> {
    const {apiClient, getInstallId} = this.dependencies;
    try {
      this.recordAcceptance(
        contribution,
        await sendContributionRequest(apiClient, contribution, getInstallId()),
      );
    } catch (error) {
      if (!(
        error instanceof ApiProblemError &&
        this.isFinalRefusal(contribution, error.problem)
      )) {
        throw error;
      }
      this.recordRefusal(contribution, error.problem);
    }
  }

  private isFinalRefusal(
    {createdAtMs}: Contribution,
    problem: Problem,
  ): boolean {
    if (
      problem.code === 'subscription_required' &&
      this.verificationFailureCount > 0
    ) {
      return (
        dayjs().diff(createdAtMs, 'hour') >= UNVERIFIED_EDIT_RETENTION_HOURS
      );
    }
    return isRefusal(problem);
  }

  private recordAcceptance(
    contribution: Contribution,
    restroom: Restroom,
  ): void {
    const {onRestroom, updateState} = this.dependencies;
    if (this.isStarted) {
      this.retryTimer.reset();
      onRestroom?.(restroom);
      updateState(state =>
        acceptContribution(state, contribution, restroom.id, Date.now()),
      );
    }
  }

  private recordRefusal(contribution: Contribution, problem: Problem): void {
    const {onRefusal, onRestroom, updateState} = this.dependencies;
    if (!this.isStarted) {
      return;
    }
    if (problem.restroom) {
      onRestroom?.(problem.restroom);
    }
    updateState(state => refuseContribution(state, contribution, problem));
    onRefusal?.(contribution);
  }

  private finishRun(retryAfterMs: number): void {
    const {getState, onStatusChange} = this.dependencies;
    const needsRetry = this.isStarted && getState().pending.length > 0;
    this.isSending = false;
    this.isRetryAfterActive = needsRetry && retryAfterMs > 0;
    if (needsRetry) {
      this.retryTimer.schedule(retryAfterMs);
    } else {
      this.retryTimer.reset();
    }
    onStatusChange?.(needsRetry ? 'waitingToRetry' : 'idle');
  }
}
