import {createOfflineRegion} from '../../test/builders';
import {failRequests, withRequestsPending} from '../support/networkFaults';
import type {Tour} from '../support/TourDriver';
import {DESERT_POSITION, KEY_HOLDER_PROFILE} from './sampleData';

/** Offline, its missing tiles leave the pins on a plain background. */
const REGION_WITHOUT_FILES = createOfflineRegion({
  basemap: {maxZoom: 16, thumbnailPath: 'missing.png'},
});

export const mapTours: Record<string, Tour> = {
  async map(driver) {
    const {app, page, t, getControl, pressControl, showScene} = driver;
    await driver.launchApp({
      storedValues: {
        profile: KEY_HOLDER_PROFILE,
        offlineRegions: [REGION_WITHOUT_FILES],
      },
    });
    await showScene('map', getControl('Civic Arcade'));
    await pressControl(t('map:legend.title'));
    await showScene('map-legend', t('map:legend.footnote'));
    await driver.pressClose();

    await pressControl(t('map:showList'));
    await showScene('list', 'Laneway Library');
    await pressControl(t('map:list.sortTitle'));
    await showScene('list-sort', t('map:list.sort.bestMatch.description'));
    await driver.pressClose();
    await pressControl(t('map:showMap'));

    await pressControl('Civic Arcade');
    await showScene('map-card', getControl(t('map:details')));
    // Offline, a cluster at the region's deepest zoom lists its restrooms instead of zooming.
    await app.setControls({isAirplaneMode: true});
    await page.getByRole('button').filter({hasText: /^3$/}).first().click();
    await showScene('map-stack', page.getByRole('dialog'));
    await driver.pressClose();
    await pressControl(t('map:myNeeds'), 'checkbox');
    await showScene('map-offline-filtered', t('map:offline'));
  },

  async mapWithoutResults(driver) {
    const {app, page, t, pressControl, showScene} = driver;
    await driver.launchApp({
      controls: {locationAccess: 'blocked', position: DESERT_POSITION},
    });
    await showScene('map-denied', t('map:locationPrompt.title'));
    await pressControl(t('map:showList'));
    await showScene('list-denied', t('map:locationPrompt.title'));

    await failRequests(page, '/restrooms');
    await withRequestsPending(driver, async () => {
      await app.setControls({locationAccess: 'precise'});
      await showScene('list-loading', page.getByRole('progressbar'));
    });
    await showScene('list-error', t('map:status.error.title'));
    await app.setControls({isAirplaneMode: true});
    await showScene('list-offline', t('map:status.notSaved.title'));
    await page.unrouteAll();
    await app.setControls({isAirplaneMode: false});
    await showScene('list-empty', t('map:status.empty.title'));
    await pressControl(t('map:showMap'));
    await showScene('map-empty', t('map:status.empty.title'));
  },

  async search(driver) {
    const {app, page, t, pressControl, showScene} = driver;
    const field = page.getByRole('textbox');
    await driver.launchApp();
    await pressControl(t('map:searchPrompt'));
    await showScene('search', t('search:start.title'));
    await withRequestsPending(driver, async () => {
      await field.fill('rich');
      await showScene('search-loading', page.getByRole('progressbar'));
    });
    await showScene('search-results', 'Richmond Station');
    await pressControl('Richmond Station');

    await pressControl(t('map:searchPrompt'));
    await showScene('search-recent', t('search:recent'));
    await field.fill('zzzzqq');
    await showScene('search-empty', t('search:noResults.title'));
    await failRequests(page, '/search');
    await field.fill('carlton');
    await showScene('search-error', t('search:error.title'));
    await app.setControls({isAirplaneMode: true});
    await showScene('search-offline', t('search:offline.message'));
  },
};
