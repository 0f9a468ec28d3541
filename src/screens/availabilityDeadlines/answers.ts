import type { Deadline } from '../../services/availabilityDeadlines';

export function countUnanswered({ respondents = [] }: Deadline): number {
  return respondents.filter(({ answer }) => answer === 'none').length;
}
