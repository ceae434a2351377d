import type {Locator, Page} from '@playwright/test';
import escapeStringRegexp from 'escape-string-regexp';
import type {i18n as I18n} from 'i18next';

import {createI18n} from '@/i18n/createI18n';
import type {Language} from '@/models/languages';

import type {PreviewApp} from './PreviewApp';

type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch';

interface TourOptions {
  app: PreviewApp;
  page: Page;
  language: Language;
  /** Called while each scene is on screen. */
  onScene: (sceneName: string) => Promise<void>;
}

export interface TourDriver extends Pick<TourOptions, 'app' | 'page'> {
  t: I18n['t'];
  /** The wording of Discreet mode. */
  tNeutral: I18n['t'];
  /** `app.open` in the tour's language. */
  launchApp: PreviewApp['open'];
  /** Matches the whole label, or its part before a comma. */
  getControl: (name: string, role?: ControlRole) => Locator;
  pressControl: (name: string, role?: ControlRole) => Promise<void>;
  goBack: () => Promise<void>;
  /** Closes the open sheet, or else the form. */
  pressClose: () => Promise<void>;
  /** Declares a scene, which is ready once `expected` (a text or locator) is visible. */
  showScene: (sceneName: string, expected: string | Locator) => Promise<void>;
}

/** Visits several scenes in one launch of the app. */
export type Tour = (driver: TourDriver) => Promise<void>;

export function createTourDriver({
  app,
  page,
  language,
  onScene,
}: TourOptions): TourDriver {
  const {t} = createI18n(language, false);

  const getControl = (name: string, role: ControlRole = 'button') =>
    page
      .getByRole(role, {name: new RegExp(`^${toPattern(name)}(,|$)`)})
      .first();

  async function pressControl(name: string, role?: ControlRole) {
    await getControl(name, role).click();
    await app.waitForRendering();
  }

  return {
    app,
    page,
    t,
    tNeutral: createI18n(language, true).t,
    launchApp: options =>
      app.open({
        ...options,
        controls: {locale: language, ...options?.controls},
      }),
    getControl,
    pressControl,
    goBack: () => pressControl(t('back')),
    pressClose: () => pressControl(t('close')),
    showScene: async (sceneName, expected) => {
      const locator =
        typeof expected === 'string' ? page.getByText(expected) : expected;
      await locator.filter({visible: true}).first().waitFor();
      await onScene(sceneName);
    },
  };
}

/** Accessible names have normalized whitespace, and French has no-break spaces. */
function toPattern(name: string): string {
  return escapeStringRegexp(name).replace(/\s/g, '\\s');
}
