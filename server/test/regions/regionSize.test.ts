import {expect, it, onTestFinished, vi} from 'vitest';

import {estimateTileBytes} from '../../src/regions/regionSize.js';

it('extrapolates from the first batch when drawing is slow', async () => {
  vi.useFakeTimers();
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const tiles = Array.from({length: 500}, (_, x) => ({z: 16, x, y: 0}));
  const getTile = vi.fn(async () => {
    vi.advanceTimersByTime(1000);
    return Buffer.alloc(100);
  });

  const estimatedBytes = await estimateTileBytes({getTile}, tiles);

  expect(estimatedBytes).toBe(50_000);
  expect(getTile).toHaveBeenCalledTimes(6);
});
