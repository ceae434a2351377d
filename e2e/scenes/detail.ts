import type {Tour} from '../support/TourDriver';
import {KEY_HOLDER_PROFILE} from './sampleData';

const LONG_NAME =
  'The Dame Eleanor Whitcombe Memorial Centre for the Performing Arts';
const BOURKE_STREET_POSITION = {lat: -37.8128, lng: 144.9678};

export const detailTours: Record<string, Tour> = {
  async detail({t, getControl, goBack, launchApp, pressControl, showScene}) {
    await launchApp({storedValues: {profile: KEY_HOLDER_PROFILE}});
    await pressControl(t('map:showList'));
    await pressControl('Laneway Library');
    await showScene('detail', t('detail:yourNeeds'));
    const lastRow = getControl(t('detail:hours.edit'));
    await lastRow.scrollIntoViewIfNeeded();
    await showScene('detail-corrections', lastRow);
    await goBack();

    await pressControl('Market Lane');
    await showScene('detail-listed', t('detail:entry.customersOnly'));
    await goBack();
    await pressControl('Riverside walk');
    await showScene('detail-reported-closed', t('detail:reportedClosed'));
  },

  async hours(driver) {
    const {app, page, t, pressControl, showScene} = driver;
    const getDayControl = (key: 'closes' | 'dayOptions') =>
      page
        .getByRole('button', {name: t(`hours:${key}`, {day: ''}).trim()})
        .first();
    await driver.launchApp({
      controls: {position: BOURKE_STREET_POSITION, subscription: 'active'},
    });
    await pressControl(t('map:showList'));
    await pressControl(LONG_NAME);
    await showScene('detail-long-name', t('detail:features'));
    await driver.goBack();
    await pressControl('Lantern Court');
    await page.getByText(t('detail:hours.all'), {exact: true}).click();
    await showScene('detail-hours', t('detail:hours.localTime'));
    await driver.pressClose();

    await pressControl(t('detail:hours.edit'));
    await showScene('hours', t('hours:submit'));
    await getDayControl('dayOptions').click();
    await showScene('hours-day-options', t('hours:copyTo'));
    await driver.pressClose();
    await getDayControl('closes').click();
    await page.locator('input[type=time]').fill('01:00');
    await pressControl(t('done'));
    await showScene('hours-error', t('hours:error.closeNotAfterOpen'));
    await pressControl(t('hours:allDay'), 'radio');
    await app.setControls({subscription: 'lapsed'});
    await showScene('hours-always-open-lapsed', t('hours:lapsed'));
  },
};
