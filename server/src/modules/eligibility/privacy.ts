import type { Actor } from '../../context.ts';
import { canViewPrivateRecords } from '../auth/permissions.ts';
import type { Candidate, Evaluation } from './schemas.ts';

function isVisible(
  actor: Actor,
  { memberId, stationIds }: Pick<Candidate, 'memberId' | 'stationIds'>,
): boolean {
  return canViewPrivateRecords(actor, { id: memberId, stationIds });
}

export function redactCandidate<Row extends Candidate>(actor: Actor, candidate: Row): Row {
  return isVisible(actor, candidate)
    ? candidate
    : { ...candidate, recentHours: null, weeklyHours: null };
}

/** Removes the hours and exclusion reasons of the members whom `actor` does not manage. */
export function redactEvaluation(actor: Actor, { eligible, excluded }: Evaluation): Evaluation {
  return {
    eligible: eligible.map(candidate => redactCandidate(actor, candidate)),
    excluded: excluded.filter(exclusion => isVisible(actor, exclusion)),
  };
}
