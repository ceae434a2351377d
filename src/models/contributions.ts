import type {
  Answer,
  Attribute,
  ClosedReportReason,
  HoursRange,
  Restroom,
} from './apiTypes';
import type {NewRestroom} from './newRestroom';

export const ANSWERS: readonly Answer[] = ['yes', 'no', 'unsure'];

export const CLOSED_REPORT_REASONS: readonly ClosedReportReason[] = [
  'closed',
  'removed',
  'wrongPosition',
  'wrongDetails',
  'duplicate',
];

/** A missing attribute is unanswered, which the server counts as `unsure`. */
export type AttributeAnswers = Partial<Record<Attribute, Answer>>;

export type ContributionContent =
  | {kind: 'newRestroom'; fields: NewRestroom}
  | {kind: 'confirmation'; answers: AttributeAnswers}
  | {kind: 'closedReport'; reason: ClosedReportReason}
  | {kind: 'hours'; days: HoursRange[]};

export type Contribution = ContributionContent & {
  /** Makes a resend idempotent. It is also the id of a new restroom. */
  id: string;
  restroom: Pick<Restroom, 'id' | 'name'>;
  createdAtMs: number;
};

export type Addition = Extract<Contribution, {kind: 'newRestroom'}>;

export interface Refusal {
  contribution: Contribution;
  /** A ProblemCode, or a code of a newer server. */
  code: string;
  /** With `duplicate_restroom`. */
  existingRestroom?: Restroom;
  /** The confirmation that was queued behind a duplicate, which can move to `existingRestroom`. */
  heldConfirmation?: Contribution;
}

export interface OwnConfirmation {
  restroomId: string;
  answers: AttributeAnswers;
  nextAllowedAtMs: number;
}

export interface ContributionState {
  /** In sending order. */
  pending: Contribution[];
  refusals: Refusal[];
  /** The most recent comes first. */
  ownConfirmations: OwnConfirmation[];
}

export const EMPTY_CONTRIBUTION_STATE: ContributionState = {
  pending: [],
  refusals: [],
  ownConfirmations: [],
};

/** The latest pending contribution of `kind` to a restroom. */
export function findPending<Kind extends Contribution['kind']>(
  {pending}: ContributionState,
  kind: Kind,
  restroomId: string,
) {
  return pending
    .filter(
      (contribution): contribution is Extract<Contribution, {kind: Kind}> =>
        contribution.kind === kind && contribution.restroom.id === restroomId,
    )
    .at(-1);
}

export function isPending(
  {pending}: ContributionState,
  contributionId: string,
): boolean {
  return pending.some(({id}) => id === contributionId);
}

/** The contribution is a confirmation that waits for the user to move it to an existing restroom. */
export function isConfirmationHeld(
  {refusals}: ContributionState,
  contributionId: string,
): boolean {
  return refusals.some(
    ({heldConfirmation}) => heldConfirmation?.id === contributionId,
  );
}

export function findRefusal(
  {refusals}: ContributionState,
  contributionId: string,
): Refusal | undefined {
  return refusals.find(({contribution}) => contribution.id === contributionId);
}

export function findOwnConfirmation(
  {ownConfirmations}: ContributionState,
  restroomId: string,
): OwnConfirmation | undefined {
  return ownConfirmations.find(
    confirmation => confirmation.restroomId === restroomId,
  );
}

export function countVotes(answers: AttributeAnswers): number {
  return Object.values(answers).filter(
    answer => answer === 'yes' || answer === 'no',
  ).length;
}
