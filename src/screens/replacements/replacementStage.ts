import type { StatusAppearance } from '../../components/common/StatusBadge';
import type { Replacement } from '../../services/replacements';

/** The status, with `open` split by its cause. */
export type ReplacementStage =
  Exclude<Replacement['status'], 'open'> | 'awaitingApproval' | 'noCandidate';

export const STAGE_APPEARANCES: Record<ReplacementStage, StatusAppearance> = {
  awaitingApproval: { tone: 'warning', icon: 'account-clock-outline' },
  noCandidate: { tone: 'error', icon: 'alert-outline' },
  offered: { tone: 'info', icon: 'send-outline' },
  filled: { tone: 'success', icon: 'check' },
  expired: { tone: 'warning', icon: 'timer-off-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function getStage({ status, awaitingApproval }: Replacement): ReplacementStage {
  if (status !== 'open') return status;
  return awaitingApproval ? 'awaitingApproval' : 'noCandidate';
}

export function isActiveRequest({ status }: Replacement): boolean {
  return status === 'open' || status === 'offered';
}

export function needsAnswer(replacement: Replacement): boolean {
  return replacement.ownOffer === 'pending' && isActiveRequest(replacement);
}
