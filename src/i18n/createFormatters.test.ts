import type {UnitSystem} from '@/models/languages';

import {createFormatters} from './createFormatters';
import {createI18n} from './createI18n';

function createAustralianFormatters(
  unitSystem: UnitSystem = 'metric',
  uses24HourClock = false,
) {
  return createFormatters({
    i18n: createI18n('en-AU', false),
    unitSystem,
    uses24HourClock,
  });
}

describe('formatDistance', () => {
  it.each([
    ['metric', 2, '10 m'],
    ['metric', 94, '90 m'],
    ['metric', 996, '1 km'],
    ['metric', 1440, '1.4 km'],
    ['metric', 25_400, '25 km'],
    ['imperial', 100, '330 ft'],
    ['imperial', 800, '0.5 mi'],
  ] as const)(
    'in %s units formats %d m as %s',
    (unitSystem, meters, expectedText) => {
      expect(
        createAustralianFormatters(unitSystem).formatDistance(meters),
      ).toBe(expectedText);
    },
  );
});

describe('formatShortTimeOfDay', () => {
  it('omits the minutes of a whole hour', () => {
    expect(createAustralianFormatters().formatShortTimeOfDay(18 * 60)).toMatch(
      /^6\spm$/,
    );
  });

  it('follows a 24-hour clock setting', () => {
    expect(
      createAustralianFormatters('metric', true).formatShortTimeOfDay(18 * 60),
    ).toBe('18:00');
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-03-01T02:00:00Z', 'today'],
    ['2027-02-28T12:00:00Z', '1 day ago'],
    ['2027-02-07T12:00:00Z', '3 weeks ago'],
    ['2025-01-01T12:00:00Z', '2 years ago'],
  ])('formats %s as %s on 1 March 2027', (time, expectedText) => {
    expect(
      createAustralianFormatters().formatAge(
        Date.parse(time),
        Date.parse('2027-03-01T12:00:00Z'),
      ),
    ).toBe(expectedText);
  });
});

describe.each([
  {
    language: 'en-US',
    distance: /^1\.4 km$/,
    time: /^6:30\sPM$/,
    date: 'March 2, 2027',
    weekday: 'Monday',
    sentence: 'More options for Monday',
  },
  {
    language: 'en-CA',
    distance: /^1\.4 km$/,
    time: /^6:30\sp\.m\.$/,
    date: 'March 2, 2027',
    weekday: 'Monday',
    sentence: 'More options for Monday',
  },
  {
    language: 'en-AU',
    distance: /^1\.4 km$/,
    time: /^6:30\spm$/,
    date: '2 March 2027',
    weekday: 'Monday',
    sentence: 'More options for Monday',
  },
  {
    language: 'fr-CA',
    distance: /^1,4\skm$/,
    time: /^18\sh\s30$/,
    date: '2 mars 2027',
    weekday: 'Lundi',
    sentence: 'Autres options pour le lundi',
  },
  {
    language: 'es-US',
    distance: /^1\.4 km$/,
    time: /^6:30\sp\.\s?m\.$/,
    date: '2 de marzo de 2027',
    weekday: 'Lunes',
    sentence: 'Más opciones para el lunes',
  },
] as const)('in $language', ({language, ...expected}) => {
  const i18n = createI18n(language, false);
  const formatters = createFormatters({
    i18n,
    unitSystem: 'metric',
    uses24HourClock: false,
  });

  it('uses the local decimal separator', () => {
    expect(formatters.formatDistance(1440)).toMatch(expected.distance);
  });

  it('formats a time of day', () => {
    expect(formatters.formatTimeOfDay(18 * 60 + 30)).toMatch(expected.time);
  });

  it('formats a date', () => {
    expect(formatters.formatDate(Date.parse('2027-03-02T12:00'))).toBe(
      expected.date,
    );
  });

  it('capitalizes a weekday that stands alone', () => {
    expect(formatters.formatWeekday(1, 'long')).toBe(expected.weekday);
  });

  it('uses the local case for a weekday inside a sentence', () => {
    const day = formatters.formatWeekday(1, 'long');

    expect(i18n.t('dayOptions', {ns: 'hours', day})).toBe(expected.sentence);
  });
});
