import fc from 'fast-check';
import {expect, it} from 'vitest';

import type {Answer, AttributeTally} from '../../src/apiTypes.js';
import {addConfirmation} from '../../src/confirmations/addConfirmation.js';
import {answerValues} from '../../src/generated/api.js';
import {getRestroom} from '../../src/restrooms/restroomQueries.js';
import {setUpContributionApi} from '../support/contributionApi.js';
import {
  createConfirmationRequest,
  createDevReceipt,
  DAY_MS,
} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const ATTRIBUTES = ['shower', 'singleOccupancy', 'wheelchair'] as const;
const START_TIME = Date.parse('2026-01-01T00:00:00Z');
// Never subscribed, two that lapse during the sequence, and subscribed throughout.
const SUBSCRIPTION_DURATIONS_DAYS = [0, 2, 6, 1000];

type Vote = {
  answers: Record<(typeof ATTRIBUTES)[number], Answer>;
  weight: number;
  time: number;
};

const {pool, createSubscriber} = setUpContributionApi();

function recountVotes(votes: Vote[]): AttributeTally[] {
  const sumWeights = (selectedVotes: Vote[]) =>
    selectedVotes.reduce((sum, vote) => sum + vote.weight, 0);
  return ATTRIBUTES.flatMap(attribute => {
    const yesVotes = votes.filter(vote => vote.answers[attribute] === 'yes');
    const noVotes = votes.filter(vote => vote.answers[attribute] === 'no');
    const dayStartTimes = [...yesVotes, ...noVotes].map(
      ({time}) => time - (time % DAY_MS),
    );
    if (dayStartTimes.length === 0) {
      return [];
    }
    return {
      attribute,
      yesWeight: sumWeights(yesVotes),
      noWeight: sumWeights(noVotes),
      yesCount: yesVotes.length,
      noCount: noVotes.length,
      lastConfirmedAt: new Date(Math.max(...dayStartTimes)).toISOString(),
    };
  });
}

async function createInstall(subscriptionDurationDays: number) {
  const expiresAt = new Date(START_TIME + subscriptionDurationDays * DAY_MS);
  return {
    installId: await createSubscriber(createDevReceipt({expiresAt})),
    expiresAt,
  };
}

it('stores tallies that equal a recount after any sequence of votes, replacements and weights', async () => {
  const installs = await Promise.all(
    SUBSCRIPTION_DURATIONS_DAYS.map(createInstall),
  );
  const answer = fc.constantFrom(...answerValues);
  const step = fc.record({
    install: fc.constantFrom(...installs),
    delayDays: fc.constantFrom(0, 0.25, 0.5, 1, 2),
    answers: fc.record({
      shower: answer,
      singleOccupancy: answer,
      wheelchair: answer,
    }),
  });

  const property = fc.asyncProperty(
    fc.array(step, {maxLength: 25, size: 'max'}),
    async steps => {
      const {id: restroomId} = await insertRestroom(pool);
      const voteByInstallId = new Map<string, Vote>();
      let time = START_TIME;

      for (const {install, delayDays, answers} of steps) {
        time += delayDays * DAY_MS;
        const {installId, expiresAt} = install;
        const {singleOccupancy: singleOcc, ...otherAnswers} = answers;
        const request = createConfirmationRequest(restroomId, {
          installId,
          singleOcc,
          answers: otherAnswers,
        });
        const result = addConfirmation(pool, request, new Date(time));

        const previousVote = voteByInstallId.get(installId);
        if (previousVote && time - previousVote.time < DAY_MS) {
          await expect(result).rejects.toMatchObject({
            code: 'confirmation_cooldown_active',
          });
        } else {
          await result;
          voteByInstallId.set(installId, {
            answers,
            time,
            weight: time < expiresAt.getTime() ? 2 : 1,
          });
        }
      }

      const {tallies} = await getRestroom(pool, restroomId);
      expect(tallies).toEqual(recountVotes([...voteByInstallId.values()]));
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 50});
});
