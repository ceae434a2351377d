import {createProblemError} from '../../dev/fakes/api/createProblemError';
import {
  createClosedReport,
  createConfirmation,
} from '../../test/contributionBuilders';
import {type Contribution, EMPTY_CONTRIBUTION_STATE} from './contributions';
import {
  acceptContribution,
  enqueueContribution,
  refuseContribution,
} from './contributionTransitions';

const DAY_MS = 24 * 60 * 60 * 1000;
const confirmation = createConfirmation('library');

function createState(...contributions: Contribution[]) {
  return contributions.reduce(enqueueContribution, EMPTY_CONTRIBUTION_STATE);
}

it('replaces only the same restroom’s queued confirmation', () => {
  const others = [createConfirmation('arcade'), createClosedReport('library')];
  const replacement = createConfirmation('library', {shower: 'no'});

  expect(createState(confirmation, ...others, replacement).pending).toEqual([
    ...others,
    replacement,
  ]);
});

it('queues a contribution once when it is submitted twice', () => {
  const report = createClosedReport('library');

  expect(createState(report, report).pending).toEqual([report]);
});

it('keeps accepted answers under the restroom that remains after a merge', () => {
  const state = acceptContribution(
    createState(confirmation),
    confirmation,
    'remaining',
    0,
  );

  expect(state.ownConfirmations).toEqual([
    {
      restroomId: 'remaining',
      answers: {wheelchair: 'yes'},
      nextAllowedAtMs: DAY_MS,
    },
  ]);
});

it('takes the next possible time from a cooldown refusal', () => {
  const {problem} = createProblemError('confirmation_cooldown_active', {
    nextAllowedAt: new Date(DAY_MS).toISOString(),
  });

  const state = refuseContribution(
    createState(confirmation),
    confirmation,
    problem,
  );

  expect(state.ownConfirmations).toMatchObject([
    {restroomId: 'library', nextAllowedAtMs: DAY_MS},
  ]);
});
