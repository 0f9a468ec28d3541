import type { StatusAppearance } from '../../components/common/StatusBadge';
import { CERTIFICATION_APPEARANCES } from '../../constants/training';
import type { MatrixCell } from '../../services/compliance';

/** A missing certification is an error only when it makes the member non-compliant. */
export function getCellAppearance({ status, isRequired }: MatrixCell): StatusAppearance {
  const appearance = CERTIFICATION_APPEARANCES[status];
  return status === 'missing' && !isRequired ? { ...appearance, tone: 'neutral' } : appearance;
}
