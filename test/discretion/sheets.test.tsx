import {enterText} from '../contributionForms';
import {setUpFakeTimers} from '../fakeTimers';
import {findRevealingText} from './findRevealingText';
import {createRevealingRestroom, RESTROOM} from './fixtures';
import {OPEN_DETAIL, runVisit, SUBMIT_RESTROOM, type Visit} from './visits';

const OPEN_REGION_OPTIONS = [
  'Settings',
  /^Offline regions/,
  'Options for Melbourne',
];

const SHEET_VISITS: Record<string, Visit> = {
  'pin preview': {steps: [/^Place A01/], expectedText: 'Navigate'},
  'stacked restrooms': {
    options: {restrooms: [RESTROOM, createRevealingRestroom(100, 60)]},
    steps: [/^2 places/],
    expectedText: '2 places here',
  },
  filter: {steps: ['Filter'], expectedText: 'Open now'},
  legend: {steps: ['What the pins mean'], expectedText: 'Good match'},
  'sort order': {steps: ['List', /^Sort by/], expectedText: 'Best match'},
  'weekly hours': {
    steps: [...OPEN_DETAIL, /All hours/],
    expectedText: 'Opening hours',
  },
  'turn list': {
    steps: ['Nearest', 'Turns'],
    expectedText: 'Arrive at your destination',
  },
  duplicate: {
    options: {restrooms: [createRevealingRestroom(10, 0)]},
    steps: SUBMIT_RESTROOM,
    expectedText: 'Is this the same one?',
  },
  'discard form': {
    steps: ['Add a place', () => enterText('Name', 'Depot'), 'Close'],
    expectedText: 'Leave without sending?',
  },
  'day options': {
    steps: [...OPEN_DETAIL, /^Edit hours/, 'More options for Monday'],
    expectedText: 'Copy these hours to',
  },
  'region options': {steps: OPEN_REGION_OPTIONS, expectedText: 'Refresh'},
  'delete region': {
    steps: [...OPEN_REGION_OPTIONS, 'Delete region'],
    expectedText: 'Delete Melbourne?',
  },
  'erase data': {
    steps: ['Settings', 'Erase my data'],
    expectedText: 'Erase your data?',
  },
  // A subscriber sees this sheet only after a lapse, which leaves Discreet mode, where Settings shows the key.
  upgrade: {
    options: {subscription: 'lapsed', profile: {socialDiscretion: true}},
    steps: ['Settings', /^Social Discretion Mode/],
    expectedText: 'Subscribe',
  },
};

setUpFakeTimers();

it.each(Object.entries(SHEET_VISITS))(
  'has no revealing word in the %s sheet',
  async (_name, visit) => {
    expect(findRevealingText(await runVisit(visit))).toEqual([]);
  },
);
