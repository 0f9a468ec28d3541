import type { StatusAppearance } from '../components/common/StatusBadge';
import type { Certification } from '../services/certifications';
import type { MatrixCell } from '../services/compliance';

export const CERTIFICATION_APPEARANCES: Record<
  Certification['status'] | MatrixCell['status'],
  StatusAppearance
> = {
  valid: { tone: 'success', icon: 'check' },
  expiring: { tone: 'warning', icon: 'clock-alert-outline' },
  expired: { tone: 'error', icon: 'alert-circle-outline' },
  missing: { tone: 'error', icon: 'close' },
  renewed: { tone: 'neutral', icon: 'history' },
};

/** Common courses and validities, which each department confirms against its own requirements. */
export const COURSE_SUGGESTIONS = [
  { key: 'firstAid', validityMonths: 36, skill: null },
  { key: 'firstResponder', validityMonths: 36, skill: 'first_responder' },
  { key: 'maskFitTest', validityMonths: 24, skill: null },
  { key: 'firefighter1', validityMonths: null, skill: 'firefighter_1' },
  { key: 'firefighter2', validityMonths: null, skill: 'firefighter_2' },
] as const;
