import path from 'node:path';

import {describe, expect, it} from 'vitest';

import {readSettings} from '../../src/settings.js';

const DATABASE_URL = 'postgres://alcove:secret@localhost/alcove';

describe('readSettings', () => {
  it('needs only DATABASE_URL', () => {
    expect(readSettings({DATABASE_URL})).toEqual({
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 3000,
      dataDirectory: path.resolve('data'),
      supportedCountries: ['US', 'CA', 'AU'],
      trustProxyHops: 0,
      writeLimitPerMinute: 30,
      routeLimitPerMinute: 120,
      readLimitPerMinute: 6000,
    });
  });

  it('treats an empty variable as unset', () => {
    expect(
      readSettings({DATABASE_URL, PORT: '', APP_STORE_KEY_ID: ''}),
    ).toEqual(readSettings({DATABASE_URL}));
  });

  it('reads countries in any letter case and spacing', () => {
    expect(
      readSettings({DATABASE_URL, SUPPORTED_COUNTRIES: 'au, Nz'})
        .supportedCountries,
    ).toEqual(['AU', 'NZ']);
  });

  it.each([
    [{DATABASE_URL: undefined}, 'DATABASE_URL: is required'],
    [{DATABASE_URL: 'localhost'}, 'DATABASE_URL: must have the form'],
    [{PORT: 'http'}, 'PORT'],
    [{WRITE_LIMIT_PER_MINUTE: '0'}, 'WRITE_LIMIT_PER_MINUTE'],
    [{SUPPORTED_COUNTRIES: 'US,UK'}, 'SUPPORTED_COUNTRIES'],
    [
      {PLAY_STORE_PACKAGE_NAME: 'com.example'},
      'PLAY_STORE_SERVICE_ACCOUNT_FILE: is required',
    ],
    [{APP_STORE_ENVIRONMENTS: 'Xcode'}, 'APP_STORE_ENVIRONMENTS'],
  ])('names the variable at fault in %j', (variables, expectedMessage) => {
    expect(() => readSettings({DATABASE_URL, ...variables})).toThrow(
      expectedMessage,
    );
  });
});
