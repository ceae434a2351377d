import type {Pool} from 'pg';

import type {Answer} from '../../src/apiTypes.js';
import {addConfirmation} from '../../src/confirmations/addConfirmation.js';
import {addClosedReport} from '../../src/reports/addClosedReport.js';
import type {SeedRestroom, VoteCounts} from './restrooms/seedRestroom.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LATEST_VOTE_AGE_DAYS = 3;

/** Fixed ids make a second load a resend, which changes nothing. */
export function createSeedIds(groupIndex: number, itemIndex: number) {
  const id = `${String(groupIndex).padStart(8, '0')}-5eed-4000-8000-${String(itemIndex).padStart(12, '0')}`;
  return {id, installId: id};
}

/** Returns one set of answers per visitor, which together give the vote counts. */
function expandVoteCounts(
  counts: VoteCounts,
  answer: Answer,
): Record<string, Answer>[] {
  const visitorCount = Math.max(0, ...Object.values(counts));
  return Array.from({length: visitorCount}, (_, visitorIndex) =>
    Object.fromEntries(
      Object.entries(counts)
        .filter(([, count]) => visitorIndex < count)
        .map(([attribute]) => [attribute, answer]),
    ),
  );
}

export async function addSeedContributions(
  pool: Pool,
  restroomId: string,
  restroomIndex: number,
  {yesVotes = {}, noVotes = {}, closedReportCount = 0}: SeedRestroom,
): Promise<void> {
  const answerSets = [
    ...expandVoteCounts(yesVotes, 'yes'),
    ...expandVoteCounts(noVotes, 'no'),
  ];
  for (const [visitorIndex, answerSet] of answerSets.entries()) {
    const {singleOccupancy: singleOcc = 'unsure', ...answers} = answerSet;
    const ids = createSeedIds(restroomIndex, visitorIndex);
    const ageMs = (LATEST_VOTE_AGE_DAYS + visitorIndex) * DAY_MS;
    await addConfirmation(
      pool,
      {...ids, restroomId, singleOcc, answers},
      new Date(Date.now() - ageMs),
    );
  }
  for (let reportIndex = 0; reportIndex < closedReportCount; reportIndex++) {
    const ids = createSeedIds(restroomIndex, reportIndex);
    await addClosedReport(
      pool,
      restroomId,
      {...ids, reason: 'closed'},
      new Date(),
    );
  }
}
