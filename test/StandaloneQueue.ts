import {v4 as createUuid} from 'uuid';

import type {ApiClient} from '@/api/ApiClient';
import {
  type Contribution,
  type ContributionState,
  EMPTY_CONTRIBUTION_STATE,
} from '@/models/contributions';
import {enqueueContribution} from '@/models/contributionTransitions';
import {ContributionSender} from '@/offline/ContributionSender';
import {
  readContributionState,
  writeContributionState,
} from '@/offline/contributionStorage';

import {MemoryStorage} from './MemoryStorage';

/** One install's real queue, storage format and sender, with no React Native. It runs in plain Node. */
export class StandaloneQueue {
  readonly installId = createUuid();
  state = EMPTY_CONTRIBUTION_STATE;
  /** Stopped until its `start` is called. */
  sender: ContributionSender;
  verifyPendingPurchase = (): Promise<void> => Promise.resolve();
  private readonly storage = new MemoryStorage();

  constructor(private readonly apiClient: ApiClient) {
    this.sender = this.createSender();
  }

  /** Resolves when the run that this starts has ended, or at once when it starts none. */
  enqueue(...contributions: Contribution[]): Promise<void> {
    this.updateState(state => contributions.reduce(enqueueContribution, state));
    return this.sender.sendPending();
  }

  /** Keeps only what is in storage, as a killed app does. */
  restart(): void {
    this.sender.stop();
    this.state = readContributionState(this.storage);
    this.sender = this.createSender();
  }

  updateState(update: (state: ContributionState) => ContributionState): void {
    const next = update(this.state);
    writeContributionState(this.storage, this.state, next);
    this.state = next;
  }

  private createSender(): ContributionSender {
    return new ContributionSender({
      apiClient: this.apiClient,
      getInstallId: () => this.installId,
      getState: () => this.state,
      updateState: update => this.updateState(update),
      verifyPendingPurchase: () => this.verifyPendingPurchase(),
    });
  }
}
