import type {Page} from '@playwright/test';

import type {StorageKey} from '@/atoms/storage';

import {
  CONTROL_STORAGE_KEY,
  type ControlState,
  QUICK_ACTION_PARAMETER,
} from '../../dev/preview/controls/PreviewControls';

export interface OpenOptions {
  /** Values in the phone's storage. `hasCompletedFirstRun` defaults to true. */
  storedValues?: Partial<Record<StorageKey, unknown>>;
  controls?: Partial<ControlState>;
  isLaunchedByQuickAction?: boolean;
}

interface ScreenPoint {
  x: number;
  y: number;
}

const LONG_PRESS_DURATION_MS = 1200;
const FINGER_SPACING_PX = 60;
/** A measurement reaches the DOM through an observer, a timeout and a render. */
const STABLE_FRAME_COUNT = 4;

/** The simulated phone in a page. Its storage and controls survive `page.reload()`. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** Launches a fresh install. */
  async open({
    storedValues,
    controls = {},
    isLaunchedByQuickAction,
  }: OpenOptions = {}): Promise<void> {
    const {origin} = new URL(this.previewUrl);
    const localStorage = Object.entries({
      hasCompletedFirstRun: true,
      ...storedValues,
      [CONTROL_STORAGE_KEY]: controls,
    }).map(([name, value]) => ({name, value: JSON.stringify(value)}));

    await this.page.goto('about:blank');
    await this.page
      .context()
      .setStorageState({cookies: [], origins: [{origin, localStorage}]});
    await this.page.goto(
      isLaunchedByQuickAction ? `${origin}/?${QUICK_ACTION_PARAMETER}` : origin,
    );
  }

  setControls(changes: Partial<ControlState>): Promise<void> {
    return this.page.evaluate(state => window.preview.setState(state), changes);
  }

  /** Resolves with false at the end of the route, or when the map shows none. */
  advanceAlongRoute(distanceMeters: number): Promise<boolean> {
    return this.page.evaluate(
      meters => window.preview.advanceAlongRoute(meters),
      distanceMeters,
    );
  }

  leaveRoute(): Promise<void> {
    return this.page.evaluate(() => window.preview.leaveRoute());
  }

  triggerQuickAction(): Promise<void> {
    return this.page.evaluate(() => window.preview.triggerQuickAction());
  }

  longPressAt({x, y}: ScreenPoint): Promise<void> {
    return this.page.mouse.click(x, y, {delay: LONG_PRESS_DURATION_MS});
  }

  async tapWithTwoFingers({x, y}: ScreenPoint): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [
        {id: 0, x, y},
        {id: 1, x: x + FINGER_SPACING_PX, y},
      ],
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  }

  /** Waits until the fonts have loaded and the DOM has stopped changing. */
  async waitForRendering(): Promise<void> {
    await this.page.evaluate(async requiredFrameCount => {
      await document.fonts.ready;
      let stableFrameCount = 0;
      const observer = new MutationObserver(mutations => {
        // Each GPS fix redraws the route, so the map is never stable.
        const isMapOnly = mutations.every(({target}) =>
          target.parentElement?.closest('.map-view'),
        );
        if (!isMapOnly) {
          stableFrameCount = 0;
        }
      });
      observer.observe(document, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (stableFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        stableFrameCount += 1;
      }
      observer.disconnect();
    }, STABLE_FRAME_COUNT);
  }

  /** Waits until every map tile has loaded or failed. */
  async waitForTiles(): Promise<void> {
    await this.page.waitForFunction(
      () => !document.querySelector('.leaflet-tile[aria-busy]'),
    );
  }
}
