import {expect, it} from 'vitest';

import {
  getCountryCode,
  getPositionFields,
  getTimeZone,
} from '../../src/geography/position.js';

it.each([
  ['Bondi Beach', -33.8915, 151.2767, 'AU'],
  ['the end of Busselton Jetty', -33.6299, 115.3383, 'AU'],
  ['Cockle Creek, Tasmania', -43.58, 146.89, 'AU'],
  ['Saibai Island, off Papua New Guinea', -9.38, 142.62, 'AU'],
  ['the end of Santa Monica Pier', 34.0075, -118.4999, 'US'],
  ['Waikiki Beach', 21.2767, -157.827, 'US'],
  ['San Juan, Puerto Rico', 18.4655, -66.1057, 'US'],
  ['Road Town, British Virgin Islands', 18.4286, -64.6185, 'GB'],
  ['Nassau, which keeps the time of Toronto', 25.078, -77.3389, 'BS'],
  ['Creston, which keeps the time of Phoenix', 49.0955, -116.5135, 'CA'],
  ['Terrapin Point, Niagara Falls', 43.0802, -79.0742, 'US'],
  ['Table Rock, Niagara Falls', 43.079, -79.0788, 'CA'],
  ['Belle Isle, Detroit', 42.333, -83.003, 'US'],
  ['Dieppe Gardens, Windsor', 42.3195, -83.0415, 'CA'],
  ['Peace Arch Provincial Park', 49.0035, -122.756, 'CA'],
  ['Point Roberts', 48.985, -123.07, 'US'],
  ['San Ysidro', 32.5445, -117.0295, 'US'],
  ['El Chaparral, Tijuana', 32.54, -117.034, 'MX'],
  ['Chihuahuita, El Paso', 31.7505, -106.488, 'US'],
  ['Avenida Juárez, Ciudad Juárez', 31.745, -106.4865, 'MX'],
  ['the Tasman Sea', -38, 158, null],
])('finds the country of %s', (_name, lat, lng, expectedCountryCode) => {
  expect(getCountryCode({lat, lng})).toBe(expectedCountryCode);
});

it.each([
  [-31.9539, 141.4539, 'Australia/Broken_Hill'],
  [33.4484, -112.074, 'America/Phoenix'],
  [47.5615, -52.7126, 'America/St_Johns'],
])('finds that %d, %d is in %s', (lat, lng, expectedTimeZone) => {
  expect(getTimeZone({lat, lng})).toBe(expectedTimeZone);
});

it('supports a new country once it is listed', () => {
  expect(
    getPositionFields({lat: -36.8485, lng: 174.7633}, ['NZ']),
  ).toMatchObject({countryCode: 'NZ', timeZone: 'Pacific/Auckland'});
});
