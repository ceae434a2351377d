import {screen} from '@testing-library/react-native';

import type {RootStackParams} from '@/navigation/types';

import {offsetPosition} from '../builders';
import {enterText} from '../contributionForms';
import {setUpFakeTimers} from '../fakeTimers';
import {reportFix} from '../guidance';
import {findRevealingText} from './findRevealingText';
import {
  CLOSED_AND_INACCESSIBLE,
  FIRST_RUN,
  REFUSED_CONTRIBUTIONS,
  RESTROOM,
} from './fixtures';
import {
  enableAirplaneMode,
  OPEN_DETAIL,
  runVisit,
  SUBMIT_RESTROOM,
  type Visit,
} from './visits';

/** A route without a visit is a type error. */
const SCREEN_VISITS: Record<keyof RootStackParams, [Visit, ...Visit[]]> = {
  Welcome: [{options: FIRST_RUN, steps: [], expectedText: /^A private place/}],
  SetupNeeds: [
    {
      options: FIRST_RUN,
      steps: [/^Choose my/],
      expectedText: 'What do you need?',
    },
  ],
  SetupKey: [
    {
      options: FIRST_RUN,
      steps: [/^Choose my/, /^Continue/],
      expectedText: 'Do you carry a key?',
    },
  ],
  Map: [
    {steps: [], expectedText: 'Places'},
    {steps: ['List'], expectedText: '1 place nearby'},
    {
      options: {restrooms: []},
      steps: ['List'],
      expectedText: 'No places mapped here',
    },
  ],
  Search: [
    {
      steps: [/^Search a place/, () => enterText('Place or postcode', 'rich')],
      expectedText: 'Richmond',
    },
  ],
  RestroomDetail: [
    {steps: OPEN_DETAIL, expectedText: 'Something wrong?'},
    {
      options: CLOSED_AND_INACCESSIBLE,
      steps: OPEN_DETAIL,
      expectedText: /^Several visitors said/,
    },
  ],
  Emergency: [
    {steps: ['Nearest'], expectedText: /^Turn right/},
    {
      steps: ['Nearest', services => reportFix(services, 100, 60)],
      expectedText: 'You’ve arrived',
    },
    {
      steps: [enableAirplaneMode, 'Nearest'],
      expectedText: /nearest saved place/,
    },
    {
      options: CLOSED_AND_INACCESSIBLE,
      steps: ['Nearest'],
      expectedText: /may not be able to get into/,
    },
    {
      options: {restrooms: []},
      steps: ['Nearest'],
      expectedText: /^Nothing within/,
    },
    {
      options: {locationAccess: 'blocked'},
      steps: ['Nearest'],
      expectedText: 'Enable location to find nearest',
    },
  ],
  Directions: [
    {steps: [...OPEN_DETAIL, 'Navigate'], expectedText: /^Turn right/},
  ],
  AddRestroom: [{steps: ['Add a place'], expectedText: 'Add to the map'}],
  ConfirmDetails: [
    {steps: [...OPEN_DETAIL, 'Confirm details'], expectedText: /^You’re at/},
    {
      options: {position: offsetPosition(100, 180)},
      steps: [...OPEN_DETAIL, 'Confirm details'],
      expectedText: 'You’re too far away',
    },
  ],
  ReportProblem: [
    {steps: [...OPEN_DETAIL, /^Report closed/], expectedText: 'What’s wrong?'},
  ],
  EditHours: [
    {steps: [...OPEN_DETAIL, /^Edit hours/], expectedText: 'Save hours'},
  ],
  ContributionQueue: [
    {
      steps: [
        enableAirplaneMode,
        ...SUBMIT_RESTROOM,
        'Settings',
        /^Waiting to send/,
      ],
      expectedText: /^New place/,
    },
    {
      options: REFUSED_CONTRIBUTIONS,
      steps: ['Settings', /^Waiting to send/],
      expectedText: 'Move my answers',
    },
  ],
  Settings: [{steps: ['Settings'], expectedText: 'Discreet mode'}],
  EditNeeds: [
    {
      steps: ['Settings', /^My preferences/],
      expectedText: /^A pin turns green/,
    },
  ],
  EditKey: [{steps: ['Settings', /^My key/], expectedText: /standard key/}],
  SocialDiscretion: [
    {
      steps: ['Settings', /^Social Discretion Mode/],
      expectedText: 'What changes',
    },
  ],
  Subscription: [
    {steps: ['Settings', /^Alcove Plus/], expectedText: 'What Plus adds'},
  ],
  OfflineRegions: [
    {steps: ['Settings', /^Offline regions/], expectedText: /^12 places/},
  ],
  SelectRegion: [
    {
      steps: ['Settings', /^Offline regions/, 'Choose an area'],
      expectedText: /^1 place · about/,
    },
  ],
  Language: [{steps: ['Settings', /^Language/], expectedText: 'Español'}],
  Units: [{steps: ['Settings', /^Units/], expectedText: 'Feet and miles'}],
  Legal: [
    {steps: ['Settings', /^Privacy/], expectedText: 'What stays on this phone'},
  ],
  DataSources: [
    {
      steps: ['Settings', /^Data sources/],
      expectedText: /starts from public data/,
    },
  ],
};

/** Legal pages and credits keep their wording. */
const EXEMPT_ROUTES = ['Legal', 'DataSources'];

const visits = Object.entries(SCREEN_VISITS).flatMap(([route, routeVisits]) =>
  routeVisits.map(visit => ({route, ...visit})),
);

function getQuickHideButton() {
  return screen.getByRole('button', {name: 'Hide screen'});
}

setUpFakeTimers();

it.each(visits.filter(({route}) => !EXEMPT_ROUTES.includes(route)))(
  'is discreet on $route showing $expectedText',
  async visit => {
    const services = await runVisit(visit);

    expect(findRevealingText(services)).toEqual([]);
    expect(getQuickHideButton()).toBeOnTheScreen();
  },
);

it.each(visits.filter(({route}) => EXEMPT_ROUTES.includes(route)))(
  'has a quick-hide button on $route',
  async visit => {
    await runVisit(visit);

    expect(getQuickHideButton()).toBeOnTheScreen();
  },
);

it('reveals the name once the user asks for the details', async () => {
  const services = await runVisit({
    steps: [...OPEN_DETAIL, 'Show details'],
    expectedText: 'Other features',
  });

  expect(findRevealingText(services)).toContain(RESTROOM.name);
});
