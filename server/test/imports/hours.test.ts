import {describe, expect, it} from 'vitest';

import type {Hours} from '../../src/apiTypes.js';
import {parseHoursText} from '../../src/imports/hours/parseHoursText.js';
import {parseOsmHours} from '../../src/imports/hours/parseOsmHours.js';
import {mapToiletMapHours} from '../../src/imports/restrooms/toiletMapHours.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function groupDaysByRange(hours: Hours | undefined) {
  const daysByRange: Record<string, number[]> = {};
  for (const {day, open, close, overnight} of hours?.hoursType === 'weekly'
    ? hours.days
    : []) {
    const range = `${open}-${close}${overnight ? ' overnight' : ''}`;
    (daysByRange[range] ??= []).push(day);
  }
  return daysByRange;
}

describe('parseHoursText', () => {
  it.each([
    ['24 hours', {'00:00-24:00': EVERY_DAY}],
    ['7 a.m. to 9:15 p.m.', {'07:00-21:15': EVERY_DAY}],
    ['08:00-17:30', {'08:00-17:30': EVERY_DAY}],
    ['Everyday noon - midnight', {'12:00-24:00': EVERY_DAY}],
    ['Fri 6am-12am', {'06:00-24:00': [5]}],
    ['Sat 5am-12:30am', {'05:00-00:30 overnight': [6]}],
    [
      'Fri-Mon 9am-6pm, Tue,Thu 9am-8pm',
      {'09:00-18:00': [0, 1, 5, 6], '09:00-20:00': [2, 4]},
    ],
    ['Mon 9am-12pm, 1pm-5pm', {'09:00-12:00': [1], '13:00-17:00': [1]}],
    ['Sunday: Closed \nMonday:\t10:00 am – 6:00 pm', {'10:00-18:00': [1]}],
  ])('reads %j', (text, expectedDaysByRange) => {
    expect(groupDaysByRange(parseHoursText(text))).toEqual(expectedDaysByRange);
  });

  it.each(['Daylight hours', 'DAWN TO DUSK'])(
    'reads %j as daylight hours',
    text => {
      expect(parseHoursText(text)).toEqual({hoursType: 'daylight'});
    },
  );

  it.each([
    ['empty text', ''],
    ['months', 'Oct-Mar 6am-9pm'],
    ['trailing free text', '8am-4pm, later in summer'],
    ['a solar closing time', '6am - dusk'],
    ['times without am or pm', '9:00-5:00'],
    ['pm on one time only', '04:00-10:00pm'],
    ['pm typed for am', 'Tue 10pm-7pm'],
    ['am typed for pm at closing', '9am-5:30am'],
    ['am typed for noon', 'Sun 12am-4pm'],
    ['overlapping ranges', 'Fri-Sat 9am-5pm, Sat 10am-4pm'],
    ['a day both open and closed', 'Mon-Sun 9am-5pm, Sun closed'],
    ['times before their days', '9am-5pm Mon-Fri, 10am-2pm Sat'],
    ['days without times', 'Tuesday-Saturday'],
  ])('leaves hours unknown for %s', (_description, text) => {
    expect(parseHoursText(text)).toBeUndefined();
  });
});

describe('parseOsmHours', () => {
  it.each([
    ['24/7', {'00:00-24:00': EVERY_DAY}],
    ['Mo-We 09:00-17:00; Tu off', {'09:00-17:00': [1, 3]}],
    ['Sa 18:00-02:00', {'18:00-02:00 overnight': [6]}],
    ['Su 05:00-00:00', {'05:00-24:00': [0]}],
  ])('reads %j', (value, expectedDaysByRange) => {
    expect(groupDaysByRange(parseOsmHours(value))).toEqual(expectedDaysByRange);
  });

  it('reads sunrise-sunset as daylight hours', () => {
    expect(parseOsmHours('sunrise-sunset')).toEqual({hoursType: 'daylight'});
  });

  it.each([
    'Apr-Oct 08:00-20:00',
    '08:00-sunset',
    'Mo-Fr 09:00-17:00; PH off',
    'Su[1] 09:00-12:00',
    'Mo 10:00+',
    'Mo 09:00-17:00 "by appointment"',
    '9-5',
    'ask the caretaker',
  ])('leaves hours unknown for %j', value => {
    expect(parseOsmHours(value)).toBeUndefined();
  });
});

describe('mapToiletMapHours', () => {
  it.each([
    'Shut on Christmas Day',
    '10am to 2pm on public holidays',
    'Locked at 6.00pm',
  ])('keeps the hours beside the note %j', note => {
    expect(mapToiletMapHours('OPEN: 6am-6pm', note)).toMatchObject({
      hours: {hoursType: 'weekly'},
      hoursNote: note,
    });
  });

  it.each([
    'Longer hours in summer',
    'Thursdays until 9pm',
    'Open when the club meets',
  ])('leaves hours unknown beside the note %j', note => {
    expect(mapToiletMapHours('OPEN: 6am-6pm', note)).toEqual({
      hours: null,
      hoursNote: `6am-6pm\n${note}`,
    });
  });

  it('states nothing when the hours are unknown', () => {
    expect(mapToiletMapHours('Opening hours unknown', '')).toEqual({});
  });
});
