import type {Route, RouteRequest} from '@/models/apiTypes';

import {DEFAULT_CONTROL_STATE} from '../../dev/preview/controls/PreviewControls';
import {failRequests, withRequestsPending} from '../support/networkFaults';
import type {Tour} from '../support/TourDriver';
import {withTimeoutsSuspended} from '../support/withTimeoutsSuspended';
import {DESERT_POSITION, WHEELCHAIR_PROFILE} from './sampleData';

const ROUTE_END_OFFSET_DEGREES = 0.001;
const WALKING_STEP_METERS = 30;

export const guidanceTours: Record<string, Tour> = {
  async emergency(driver) {
    const {app, page, t, getControl, pressControl, showScene} = driver;
    await driver.launchApp({storedValues: {profile: WHEELCHAIR_PROFILE}});
    await getControl('Collins Arcade').waitFor();
    await withRequestsPending(driver, async () => {
      await pressControl(t('emergency'));
      await showScene('route-loading', t('guidance:findingRoute'));
    });
    await showScene('route', t('guidance:stepFree.on'));
    await pressControl(t('guidance:turns'));
    await showScene('route-turns', page.getByRole('dialog'));
    await driver.pressClose();

    await app.advanceAlongRoute(100);
    await app.setControls({isAirplaneMode: true});
    await showScene('route-offline', t('guidance:notice.offline'));
    await app.setControls({isAirplaneMode: false});
    await app.advanceAlongRoute(100);
    await showScene('route-arrived', t('guidance:arrival.title'));
  },

  async directions(driver) {
    const {app, page, t, pressControl, showScene} = driver;
    await driver.launchApp();
    await pressControl('Laneway Library');
    await pressControl(t('restroom:navigate'));
    await pressControl(t('guidance:mode.driving'), 'radio');
    await showScene('route-driving', page.getByRole('timer'));
    await withRequestsPending(driver, async () => {
      await app.leaveRoute();
      await showScene('route-off-route', t('guidance:offRoute.title'));
    });
    await app.setControls({
      locationAccess: 'approximate',
      position: DEFAULT_CONTROL_STATE.position,
    });
    await showScene('route-approximate', t('guidance:notice.approximate'));
    await pressControl(t('guidance:end'));

    await app.setControls({locationAccess: 'precise', isAirplaneMode: true});
    await pressControl(t('emergency'));
    await showScene('compass', t('guidance:compass.reason.offlineEmergency'));
  },

  async emergencyWithoutStepFreeRoute(driver) {
    const {page, t, pressControl, showScene} = driver;
    await page.route('**/api/route', async request => {
      const {routes}: {routes: Route[]} = await (await request.fetch()).json();
      await request.fulfill({
        json: {routes: routes.filter(({variant}) => variant === 'fastest')},
      });
    });
    await driver.launchApp({
      storedValues: {profile: WHEELCHAIR_PROFILE},
      isLaunchedByQuickAction: true,
    });
    await showScene(
      'compass-no-step-free-route',
      t('guidance:compass.reason.noStepFreeRoute'),
    );
    await pressControl(t('guidance:stepFree.showOtherRoute'));
    await showScene('route-with-steps', t('guidance:stepFree.missing'));
  },

  async finalApproach({app, page, t, launchApp, pressControl, showScene}) {
    // Every seeded restroom is beside a street, so the route is requested to another point.
    await page.route('**/api/route', route => {
      const request: RouteRequest = route.request().postDataJSON();
      const destinations = request.destinations.map(({lat, lng}) => ({
        lat,
        lng: lng + ROUTE_END_OFFSET_DEGREES,
      }));
      return route.continue({postData: {...request, destinations}});
    });
    await launchApp();
    await pressControl('Laneway Library');
    await pressControl(t('restroom:navigate'));
    await page.getByRole('timer').waitFor();
    while (await app.advanceAlongRoute(WALKING_STEP_METERS)) {
      await app.waitForRendering();
    }
    await showScene('route-final-approach', page.getByRole('timer'));
  },

  async emergencyWithWeakSensors(driver) {
    const {page, t, showScene} = driver;
    await failRequests(page, '/route');
    await driver.launchApp({
      controls: {gpsSignal: 'stale', hasCompass: false},
      isLaunchedByQuickAction: true,
    });
    await showScene('compass-error', t('guidance:compass.reason.unavailable'));
  },

  async emergencyWithoutDestination(driver) {
    const {app, page, t, showScene} = driver;
    await driver.launchApp({
      controls: {
        locationAccess: 'blocked',
        gpsSignal: 'searching',
        position: DESERT_POSITION,
      },
      isLaunchedByQuickAction: true,
    });
    await showScene('emergency-denied', t('guidance:location.blocked'));
    await withTimeoutsSuspended(page, async () => {
      await app.setControls({locationAccess: 'precise'});
      await showScene(
        'emergency-locating',
        t('guidance:location.locating.message'),
      );
    });
    await showScene('emergency-slow-fix', t('guidance:location.slow.message'));

    await failRequests(page, '/restrooms');
    await withRequestsPending(driver, async () => {
      await app.setControls({gpsSignal: 'live'});
      await showScene(
        'emergency-loading',
        t('guidance:search.searching.title'),
      );
    });
    await showScene('emergency-error', t('guidance:search.failed.title'));
    await app.setControls({isAirplaneMode: true});
    await showScene('emergency-offline', t('guidance:search.offline.title'));
    await page.unrouteAll();
    await app.setControls({isAirplaneMode: false});
    await showScene('emergency-empty', t('guidance:search.empty.message'));
  },
};
