import {defineConfig} from 'vitest/config';

const sharedOptions = {
  globalSetup: 'test/support/globalSetup.ts',
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'api',
          include: ['test/**/*.test.ts'],
          exclude: ['test/osm/**'],
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'osm',
          include: ['test/osm/**/*.test.ts'],
        },
      },
    ],
  },
});
