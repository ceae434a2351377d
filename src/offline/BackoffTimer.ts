const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Spreads the retries of phones that lost the same server at the same moment. */
const MAX_JITTER_RATIO = 0.2;

/** Calls `onTimeout` after a delay that doubles with each use, until `reset`. */
export class BackoffTimer {
  private delayMs = FIRST_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onTimeout: () => void) {}

  /** Replaces a call that is already scheduled. */
  schedule(minDelayMs = 0): void {
    clearTimeout(this.timeout);
    const jitteredDelayMs =
      this.delayMs * (1 + Math.random() * MAX_JITTER_RATIO);
    this.timeout = setTimeout(
      this.onTimeout,
      Math.max(jitteredDelayMs, minDelayMs),
    );
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Also cancels the scheduled call. */
  reset(): void {
    clearTimeout(this.timeout);
    this.delayMs = FIRST_DELAY_MS;
  }
}
