import type {Page} from '@playwright/test';

/** Shorter timeouts drive layout, animation and axe. */
export const MIN_SUSPENDED_DELAY_MS = 1000;

/**
 * Keeps a temporary state, such as a toast or a skeleton, on screen: a timeout
 * that the page starts during `action` fires only after `action` ends.
 */
export async function withTimeoutsSuspended(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  const suspension = await page.evaluateHandle(minDelayMs => {
    const state = {isActive: true};
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout(callback: () => void, delayMs = 0) {
        if (!state.isActive || delayMs < minDelayMs) {
          return startTimeout(callback, delayMs);
        }
        // clearTimeout also accepts the id of an interval.
        const intervalId = window.setInterval(() => {
          if (!state.isActive) {
            window.clearInterval(intervalId);
            callback();
          }
        }, delayMs);
        return intervalId;
      },
    });
    return state;
  }, MIN_SUSPENDED_DELAY_MS);

  await action();

  await suspension.evaluate(state => {
    state.isActive = false;
  });
}
