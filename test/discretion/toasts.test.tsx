import {setUpFakeTimers} from '../fakeTimers';
import {findRevealingText} from './findRevealingText';
import {REFUSED_CONTRIBUTIONS} from './fixtures';
import {
  enableAirplaneMode,
  OPEN_DETAIL,
  runVisit,
  selectRadio,
  SUBMIT_RESTROOM,
  type Visit,
} from './visits';

const TOAST_VISITS: Record<string, Visit> = {
  'restroom added': {
    steps: SUBMIT_RESTROOM,
    expectedText: 'Thank you. It’s on the map.',
  },
  'answers sent': {
    steps: [
      ...OPEN_DETAIL,
      'Confirm details',
      'Show details',
      selectRadio('Yes, Is there a shower?'),
      'Send 1 answer',
    ],
    expectedText: /^Thank you. Your answers/,
  },
  'report sent': {
    steps: [
      ...OPEN_DETAIL,
      /^Report closed/,
      selectRadio(/^It’s gone/),
      'Send report',
    ],
    expectedText: 'Thank you. Your report was sent.',
  },
  'hours sent': {
    steps: [
      ...OPEN_DETAIL,
      /^Edit hours/,
      selectRadio('Open 24 hours'),
      'Save hours',
    ],
    expectedText: 'Thank you. The hours are updated.',
  },
  'contribution queued': {
    steps: [enableAirplaneMode, ...SUBMIT_RESTROOM],
    expectedText: /will be sent automatically/,
  },
  'queue retried': {
    steps: [
      enableAirplaneMode,
      ...SUBMIT_RESTROOM,
      'Settings',
      /^Waiting to send/,
      'Try sending now',
    ],
    expectedText: 'Trying again.',
  },
  'contribution refused': {
    options: REFUSED_CONTRIBUTIONS,
    steps: [],
    expectedText: /^Something you saved couldn’t be sent/,
  },
  'answers moved': {
    options: REFUSED_CONTRIBUTIONS,
    steps: ['Settings', /^Waiting to send/, 'Move my answers'],
    expectedText: 'Your answers were moved.',
  },
  'purchase restored': {
    steps: ['Settings', /^Alcove Plus/, 'Restore purchase'],
    expectedText: /^Alcove Plus is active/,
  },
  'store failed': {
    steps: [
      ({billing}) =>
        jest
          .spyOn(billing, 'openSubscriptionSettings')
          .mockRejectedValue(new Error('store is unreachable')),
      'Settings',
      /^Alcove Plus/,
      /^Change or cancel/,
    ],
    expectedText: /^The store couldn’t complete that/,
  },
  'data erased': {
    steps: ['Settings', 'Erase my data', 'Erase'],
    expectedText: 'Your data was erased',
  },
  'erase failed': {
    steps: [
      ({fileSystem}) =>
        jest
          .spyOn(fileSystem, 'removeDirectory')
          .mockRejectedValue(new Error('directory is read-only')),
      'Settings',
      'Erase my data',
      'Erase',
    ],
    expectedText: /^Some saved files couldn’t be removed/,
  },
};

setUpFakeTimers();

it.each(Object.entries(TOAST_VISITS))(
  'has no revealing word in the %s toast',
  async (_name, visit) => {
    expect(findRevealingText(await runVisit(visit))).toEqual([]);
  },
);
