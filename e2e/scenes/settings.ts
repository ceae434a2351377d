import {failRequests, withRequestsPending} from '../support/networkFaults';
import type {Tour} from '../support/TourDriver';
import {KEY_HOLDER_PROFILE} from './sampleData';

export const settingsTours: Record<string, Tour> = {
  async firstRun({t, launchApp, pressControl, showScene}) {
    await launchApp({storedValues: {hasCompletedFirstRun: false}});
    await showScene('setup-welcome', t('profile:welcome.subtitle'));
    await pressControl(t('profile:welcome.start'));
    await pressControl(t('restroom:attribute.secureLock.name'), 'switch');
    await showScene('setup-needs', t('profile:needs.question'));
    await pressControl(t('profile:needs.continueWith', {count: 1}));
    await showScene('setup-key', t('profile:key.question'));
  },

  async settings({page, t, goBack, launchApp, pressControl, showScene}) {
    await launchApp({storedValues: {profile: KEY_HOLDER_PROFILE}});
    await pressControl(t('map:settings'));
    await showScene('settings', t('settings:plus.offer'));

    for (const [sceneName, title] of Object.entries({
      'settings-needs': t('profile:needs.screenTitle'),
      'settings-key': t('profile:key.screenTitle'),
      'regions-locked': t('settings:offlineRegions'),
      'queue-empty': t('settings:waitingToSend'),
      'settings-language': t('settings:language'),
      'settings-units': t('settings:units.title'),
      'settings-terms': t('legal:terms.title'),
      'settings-privacy': t('legal:privacy.title'),
    })) {
      await pressControl(title);
      await showScene(sceneName, page.getByRole('heading', {name: title}));
      await goBack();
    }

    await pressControl(t('settings:erase.row'));
    await showScene('settings-erase', t('settings:erase.title'));
  },

  async dataSources(driver) {
    const {page, t, pressControl, showScene} = driver;
    await driver.launchApp();
    await pressControl(t('map:settings'));
    await failRequests(page, '/sources');
    await withRequestsPending(driver, async () => {
      await pressControl(t('settings:sources.title'));
      await showScene('sources-loading', page.getByRole('progressbar'));
    });
    await showScene('sources-error', t('settings:sources.error.title'));
    await driver.goBack();
    await page.unrouteAll();
    await pressControl(t('settings:sources.title'));
    await showScene('sources', 'Sample Council');
  },

  async noDataSources({page, t, launchApp, pressControl, showScene}) {
    await page.route('/api/sources', route =>
      route.fulfill({json: {sources: []}}),
    );
    await launchApp();
    await pressControl(t('map:settings'));
    await pressControl(t('settings:sources.title'));
    await showScene('sources-empty', t('settings:sources.empty.title'));
  },

  async crash({page, t, launchApp, pressControl, showScene}) {
    // A response that violates the API schema makes the screen throw while it renders.
    await page.route('/api/sources', route =>
      route.fulfill({json: {sources: [null]}}),
    );
    await launchApp();
    await pressControl(t('map:settings'));
    await pressControl(t('settings:sources.title'));
    await showScene('crash', t('crash.message'));
  },
};
