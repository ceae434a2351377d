import {EMPTY_CONTRIBUTION_STATE} from '@/models/contributions';

import {createRestroom, USER_POSITION} from '../../test/builders';
import {
  createAddition,
  createClosedReport,
  createConfirmation,
  createHoursEdit,
} from '../../test/contributionBuilders';
import {MemoryStorage} from '../../test/MemoryStorage';
import {
  readContributionState,
  writeContributionState,
} from './contributionStorage';

const addition = createAddition(USER_POSITION);
const confirmation = createConfirmation(addition.id);

it('reads back every kind of item', () => {
  const storage = new MemoryStorage();
  const state = {
    pending: [
      addition,
      confirmation,
      createClosedReport(addition.id),
      createHoursEdit(addition.id),
    ],
    refusals: [
      {
        contribution: addition,
        code: 'duplicate_restroom',
        existingRestroom: createRestroom(),
        heldConfirmation: confirmation,
      },
    ],
    ownConfirmations: [
      {
        restroomId: addition.id,
        answers: {shower: 'no'} as const,
        nextAllowedAtMs: 1,
      },
    ],
  };

  writeContributionState(storage, EMPTY_CONTRIBUTION_STATE, state);

  expect(readContributionState(storage)).toEqual(state);
});

it('skips corrupt items and keeps the others in order', () => {
  const storage = new MemoryStorage();
  storage.set(
    'contributionQueue',
    JSON.stringify([
      null,
      addition,
      {...confirmation, answers: 7},
      {kind: 'photo'},
      confirmation,
    ]),
  );

  expect(readContributionState(storage).pending).toEqual([
    addition,
    confirmation,
  ]);
});

it('keeps the queue when the refusals are not JSON', () => {
  const storage = new MemoryStorage();
  storage.set('contributionQueue', JSON.stringify([addition]));
  storage.set('contributionRefusals', '[{"contri');

  expect(readContributionState(storage)).toMatchObject({
    pending: [addition],
    refusals: [],
  });
});

it('stores a refusal before it removes the item from the queue', () => {
  const storage = new MemoryStorage();
  const setValue = jest.spyOn(storage, 'set');
  const previous = {...EMPTY_CONTRIBUTION_STATE, pending: [addition]};

  writeContributionState(storage, previous, {
    ...previous,
    pending: [],
    refusals: [{contribution: addition, code: 'not_found'}],
  });

  expect(setValue.mock.calls.map(([key]) => key)).toEqual([
    'contributionRefusals',
    'contributionQueue',
  ]);
});
