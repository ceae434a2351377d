import {withRequestsPending} from '../support/networkFaults';
import type {Tour} from '../support/TourDriver';
import {withTimeoutsSuspended} from '../support/withTimeoutsSuspended';
import {KEY_HOLDER_PROFILE} from './sampleData';

export const plusTours: Record<string, Tour> = {
  async subscription(driver) {
    const {app, page, t, getControl, pressControl, showScene} = driver;
    await driver.launchApp({controls: {isAirplaneMode: true}});
    await pressControl(t('map:filter.title'));
    await showScene('upgrade-offline', t('subscription:offersError'));
    await driver.pressClose();
    await app.setControls({
      isAirplaneMode: false,
      nextPurchaseResult: 'failed',
    });
    await pressControl(t('map:filter.title'));
    await showScene('upgrade', getControl(t('subscription:subscribe')));
    await pressControl(t('subscription:subscribe'));
    await showScene('upgrade-error', t('subscription:outcome.failed'));

    await app.setControls({nextPurchaseResult: 'pending'});
    await pressControl(t('subscription:subscribe'));
    await showScene('upgrade-pending', t('subscription:outcome.pending'));
    await pressControl(t('subscription:restore'));
    await showScene(
      'upgrade-nothing-to-restore',
      t('subscription:outcome.nothingToRestore'),
    );

    await app.setControls({nextPurchaseResult: 'purchased'});
    await withTimeoutsSuspended(page, async () => {
      await pressControl(t('subscription:subscribe'));
      await showScene('upgrade-success', t('subscription:activated'));
    });
    await page
      .getByText(t('subscription:activated'))
      .waitFor({state: 'hidden'});
    await pressControl(t('restroom:roomType.family'), 'checkbox');
    await showScene('map-filter', t('map:filter.roomType'));
    await driver.pressClose();

    await pressControl(t('map:settings'));
    await pressControl(t('settings:plus.title'));
    await showScene('subscription', t('subscription:manage'));
    await app.setControls({subscription: 'lapsed'});
    await showScene('subscription-lapsed', t('subscription:resubscribe'));
  },

  async offlineRegions(driver) {
    const {app, page, t, getControl, pressControl, showScene} = driver;
    const getRegionControl = (key: 'options' | 'stop') =>
      page.getByRole('button', {name: t(`regions:${key}`, {name: ''}).trim()});
    const downloadButton = page.getByRole('button', {
      name: t('regions:selection.download'),
      disabled: false,
    });
    await driver.launchApp({
      controls: {subscription: 'active', isDiskFull: true},
    });
    await getControl('Collins Arcade').waitFor();
    await pressControl(t('map:settings'));
    await pressControl(t('settings:offlineRegions'));
    await showScene('regions-empty', t('regions:empty.title'));
    await pressControl(t('regions:choose'));
    await app.setControls({isAirplaneMode: true});
    await showScene(
      'regions-select-offline',
      t('regions:selection.offline.message'),
    );
    await app.setControls({isAirplaneMode: false});
    await showScene('regions-select', downloadButton);
    await downloadButton.click();
    await showScene('regions-disk-full', t('regions:diskFull.title'));

    await app.setControls({isDiskFull: false});
    await pressControl(t('regions:choose'));
    await downloadButton.waitFor();
    await withRequestsPending(driver, async () => {
      await downloadButton.click();
      const stopButton = getRegionControl('stop');
      await showScene('regions-downloading', stopButton);
      await stopButton.click();
    });
    await showScene('regions-paused', t('regions:progress.paused'));
    await pressControl(t('regions:resume'));
    await showScene('regions', getRegionControl('options'));

    await app.setControls({subscription: 'lapsed'});
    await showScene('regions-lapsed', t('subscription:lapsed.message'));
    await getRegionControl('options').click();
    await showScene('regions-options', getControl(t('regions:delete')));
    await pressControl(t('regions:delete'));
    await showScene('regions-delete', t('regions:deleteMessage'));
  },

  async oversizedRegion({t, launchApp, pressControl, showScene}) {
    // Without a position, the map shows the whole country.
    await launchApp({
      controls: {subscription: 'active', locationAccess: 'blocked'},
    });
    await pressControl(t('map:settings'));
    await pressControl(t('settings:offlineRegions'));
    await pressControl(t('regions:choose'));
    await showScene(
      'regions-select-too-large',
      t('regions:selection.tooLarge.message'),
    );
  },

  async socialDiscretion(driver) {
    const {
      page,
      tNeutral: t,
      getControl,
      goBack,
      pressControl,
      showScene,
    } = driver;
    const place = page
      .getByRole('button', {name: t('restroom:level.green')})
      .first();
    await driver.launchApp({
      controls: {subscription: 'active'},
      storedValues: {profile: {...KEY_HOLDER_PROFILE, socialDiscretion: true}},
    });
    await showScene('discreet-map', place);
    await pressControl(t('map:showList'));
    await showScene('discreet-list', place);
    await place.click();
    await showScene('discreet-detail', t('showDetails'));
    await goBack();

    await pressControl(t('map:settings'));
    await pressControl(t('settings:socialDiscretion'));
    await showScene('discreet-settings', t('discretion:introduction'));
    await pressControl(t('discretion:tryQuickHide'));
    await showScene('discreet-quick-hide', getControl(t('map')));
  },
};
