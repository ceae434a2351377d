import {MAX_NAME_LENGTH, MIN_NAME_LENGTH} from '@/models/newRestroom';

import {createAddition} from '../../test/contributionBuilders';
import {addServerRestroom} from '../support/restrooms';
import type {Tour} from '../support/TourDriver';
import {withTimeoutsSuspended} from '../support/withTimeoutsSuspended';

const COLLINS_ARCADE_POSITION = {lat: -37.81662, lng: 144.96702};
const OUTBACK_POSITION = {lat: -27.1, lng: 140.01};
const PARIS_POSITION = {lat: 48.8566, lng: 2.3522};

export const contributionTours: Record<string, Tour> = {
  async addRestroom(driver) {
    const {app, page, t, pressControl, showScene} = driver;
    const nameField = page.getByRole('textbox').first();
    await driver.launchApp();
    await pressControl(t('map:add'));
    await showScene('add', t('contributions:add.pinAtUser'));
    await pressControl(t('contributions:add.submit'));
    await showScene(
      'add-error',
      t('contributions:add.nameInvalid', {
        min: MIN_NAME_LENGTH,
        max: MAX_NAME_LENGTH,
      }),
    );
    await nameField.fill('Depot Loo');
    await pressControl(t('restroom:attribute.shower.name'), 'checkbox');
    await showScene('add-features', t('contributions:add.instructions'));

    await app.setControls({position: COLLINS_ARCADE_POSITION});
    await pressControl(t('contributions:add.useMyLocation'));
    await pressControl(t('contributions:add.submit'));
    await showScene('add-duplicate', t('contributions:add.duplicate.title'));
    await driver.pressClose();
    await driver.pressClose();
    await showScene('add-discard', t('contributions:form.discardTitle'));
  },

  async confirmDetails(driver) {
    const {app, page, t, pressControl, showScene} = driver;
    const position = await addServerRestroom(
      page,
      OUTBACK_POSITION,
      'Roadhouse',
    );
    await driver.launchApp({
      controls: {position: {...position, lat: position.lat + 0.002}},
    });
    await pressControl('Roadhouse');
    await pressControl(t('map:details'));
    await pressControl(t('detail:confirm'));
    await showScene('confirm-too-far', t('contributions:confirm.tooFar.title'));
    await app.setControls({locationAccess: 'blocked'});
    await showScene(
      'confirm-denied',
      t('contributions:confirm.noAccess.title'),
    );

    await app.setControls({locationAccess: 'precise', position});
    await pressControl(t('contributions:confirm.sendNone'));
    await showScene('confirm-error', t('contributions:confirm.answerRequired'));
    await pressControl(t('contributions:confirm.answer.yes'), 'radio');
    const sendLabel = t('contributions:confirm.send', {count: 1});
    await showScene('confirm', sendLabel);
    await withTimeoutsSuspended(page, async () => {
      await pressControl(sendLabel);
      await showScene('confirm-success', t('contributions:confirm.sent'));
    });
    await page
      .getByText(t('contributions:confirm.sent'))
      .waitFor({state: 'hidden'});
    await pressControl(t('detail:confirm'));
    await showScene(
      'confirm-cooldown',
      t('contributions:confirm.cooldown.title'),
    );
  },

  async confirmWithoutFix({t, launchApp, pressControl, showScene}) {
    await launchApp({controls: {gpsSignal: 'stale'}});
    await pressControl('Laneway Library');
    await pressControl(t('map:details'));
    await pressControl(t('detail:confirm'));
    await showScene('confirm-no-fix', t('contributions:confirm.noFix.title'));
  },

  // Stays offline after its first contribution, so the seeded restroom does not change.
  async queue(driver) {
    const {app, page, t, goBack, pressControl, showScene} = driver;
    const refusal = {
      contribution: createAddition(PARIS_POSITION),
      code: 'unsupported_country',
    };
    await driver.launchApp({storedValues: {contributionRefusals: [refusal]}});
    await pressControl('Laneway Library');
    await pressControl(t('map:details'));
    await app.setControls({isAirplaneMode: true});
    await pressControl(t('detail:report'));
    await showScene('report-offline', t('contributions:form.offline'));
    await pressControl(t('contributions:report.submit'));
    await showScene('report-error', t('contributions:report.reasonRequired'));
    await driver.pressClose();

    await pressControl(t('detail:confirm'));
    await pressControl(t('contributions:confirm.answer.yes'), 'radio');
    await pressControl(t('contributions:confirm.send', {count: 1}));
    const waitingNotice = page.getByText(t('detail:answersWaiting'));
    await waitingNotice.scrollIntoViewIfNeeded();
    await page
      .getByText(t('contributions:form.queued'))
      .waitFor({state: 'hidden'});
    await showScene('detail-queued', waitingNotice);
    await goBack();
    await pressControl(t('map:settings'));
    await pressControl(t('settings:waitingToSend'));
    await showScene('queue', t('contributions:queue.offline'));
    await pressControl(t('contributions:queue.edit'));
    await showScene('add-refused', t('contributions:add.submit'));
  },
};
