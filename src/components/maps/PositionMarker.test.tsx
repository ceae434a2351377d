import {screen} from '@testing-library/react-native';

import {MAX_FIX_AGE_MS} from '@/models/fixQuality';

import {advanceTime, openMap, setUpFakeTimers} from '../../../test/fakeTimers';

setUpFakeTimers();

it('marks the position as last known once no fix has arrived for a minute', async () => {
  await openMap({});

  await advanceTime(MAX_FIX_AGE_MS);

  expect(screen.getByLabelText('Your last known location')).toBeOnTheScreen();
});
