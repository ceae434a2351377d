import {findConfigurationErrors} from '../../scripts/support/findConfigurationErrors';

const VARIABLES = {
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'key',
};
const LOCAL_VARIABLES = {...VARIABLES, API_URL: 'http://127.0.0.1:3000'};
const ANDROID_RELEASE = {platform: 'android', isRelease: true} as const;

it('accepts a release with https and the key of its own platform', () => {
  expect(findConfigurationErrors(VARIABLES, ANDROID_RELEASE)).toEqual([]);
});

it('names the missing Maps key', () => {
  expect(
    findConfigurationErrors(VARIABLES, {platform: 'ios', isRelease: false}),
  ).toEqual([expect.stringContaining('GOOGLE_MAPS_IOS_API_KEY')]);
});

it('accepts http in a debug build', () => {
  expect(
    findConfigurationErrors(LOCAL_VARIABLES, {
      platform: 'android',
      isRelease: false,
    }),
  ).toEqual([]);
});

it('refuses http in a release build', () => {
  expect(findConfigurationErrors(LOCAL_VARIABLES, ANDROID_RELEASE)).toEqual([
    expect.stringContaining('must use https'),
  ]);
});

it.each([undefined, '', 'api.example.com', 'https://'])(
  'refuses the API_URL %p',
  API_URL => {
    expect(
      findConfigurationErrors({...VARIABLES, API_URL}, ANDROID_RELEASE),
    ).toEqual([expect.stringContaining('API_URL must be')]);
  },
);
