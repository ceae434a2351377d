import dayjs from 'dayjs';

import type {Problem} from './apiTypes';
import {
  type Contribution,
  type ContributionState,
  findPending,
  isPending,
  type OwnConfirmation,
  type Refusal,
} from './contributions';

const CONFIRMATION_COOLDOWN_HOURS = 24;
const MAX_OWN_CONFIRMATION_COUNT = 500;

function removePending(
  state: ContributionState,
  ...contributions: Array<Contribution | undefined>
): ContributionState {
  const removedIds = contributions.map(contribution => contribution?.id);
  return {
    ...state,
    pending: state.pending.filter(({id}) => !removedIds.includes(id)),
  };
}

function recordOwnConfirmation(
  state: ContributionState,
  confirmation: OwnConfirmation,
): ContributionState {
  const others = state.ownConfirmations.filter(
    ({restroomId}) => restroomId !== confirmation.restroomId,
  );
  return {
    ...state,
    ownConfirmations: [confirmation, ...others].slice(
      0,
      MAX_OWN_CONFIRMATION_COUNT,
    ),
  };
}

export function dismissRefusal(
  state: ContributionState,
  contributionId: string,
): ContributionState {
  return {
    ...state,
    refusals: state.refusals.filter(
      ({contribution}) => contribution.id !== contributionId,
    ),
  };
}

/** Replaces an earlier attempt with the same id. A confirmation also replaces the restroom's pending one. */
export function enqueueContribution(
  state: ContributionState,
  contribution: Contribution,
): ContributionState {
  const replaced =
    contribution.kind === 'confirmation'
      ? findPending(state, 'confirmation', contribution.restroom.id)
      : undefined;
  const remaining = removePending(
    dismissRefusal(state, contribution.id),
    contribution,
    replaced,
  );
  return {...remaining, pending: [...remaining.pending, contribution]};
}

/** `restroomId` is from the server's answer, and differs from the contribution's after a merge. */
export function acceptContribution(
  state: ContributionState,
  contribution: Contribution,
  restroomId: string,
  nowMs: number,
): ContributionState {
  // The user can replace or erase a contribution while its request is in flight.
  if (!isPending(state, contribution.id)) {
    return state;
  }
  const remaining = removePending(state, contribution);
  if (contribution.kind !== 'confirmation') {
    return remaining;
  }
  const nextAllowedAtMs = dayjs(nowMs)
    .add(CONFIRMATION_COOLDOWN_HOURS, 'hour')
    .valueOf();
  return recordOwnConfirmation(remaining, {
    restroomId,
    answers: contribution.answers,
    nextAllowedAtMs,
  });
}

export function refuseContribution(
  state: ContributionState,
  contribution: Contribution,
  {code, restroom: existingRestroom, nextAllowedAt}: Problem,
): ContributionState {
  if (!isPending(state, contribution.id)) {
    return state;
  }
  const restroomId = contribution.restroom.id;
  const heldConfirmation =
    existingRestroom && findPending(state, 'confirmation', restroomId);
  const remaining = removePending(
    dismissRefusal(state, contribution.id),
    contribution,
    heldConfirmation,
  );
  const refused = {
    ...remaining,
    refusals: [
      ...remaining.refusals,
      {contribution, code, existingRestroom, heldConfirmation},
    ],
  };
  if (contribution.kind !== 'confirmation' || !nextAllowedAt) {
    return refused;
  }
  return recordOwnConfirmation(refused, {
    restroomId,
    answers: contribution.answers,
    nextAllowedAtMs: Date.parse(nextAllowedAt),
  });
}

/** Moves a restroom's contributions to the end in their order, so that one which keeps failing holds up no other restroom. */
export function postponeRestroom(
  state: ContributionState,
  restroomId: string,
): ContributionState {
  const others = state.pending.filter(
    ({restroom}) => restroom.id !== restroomId,
  );
  const postponed = state.pending.filter(
    ({restroom}) => restroom.id === restroomId,
  );
  return {...state, pending: [...others, ...postponed]};
}

export function moveHeldConfirmation(
  state: ContributionState,
  {contribution, existingRestroom, heldConfirmation}: Refusal,
): ContributionState {
  if (!existingRestroom || !heldConfirmation) {
    return state;
  }
  const {id, name} = existingRestroom;
  return enqueueContribution(dismissRefusal(state, contribution.id), {
    ...heldConfirmation,
    restroom: {id, name},
  });
}
