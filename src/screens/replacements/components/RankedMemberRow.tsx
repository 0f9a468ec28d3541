import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge, type StatusAppearance } from '../../../components/common/StatusBadge';
import type { Candidate } from '../../../services/eligibility';
import type { ReplacementOffer } from '../../../services/replacements';
import { toCalendarDate } from '../../../utils/calendarDate';
import { formatDateTime, formatTime } from '../../../utils/dateFormat';
import { formatRecentHours } from '../../../utils/eligibilityFormat';
import { joinDetails } from '../../../utils/text';

const OFFER_APPEARANCES = {
  sent: { tone: 'neutral', icon: 'send-outline' },
  received: { tone: 'info', icon: 'check-all' },
  accepted: { tone: 'success', icon: 'check' },
  declined: { tone: 'warning', icon: 'close' },
  withdrawn: { tone: 'neutral', icon: 'cancel' },
} satisfies Record<string, StatusAppearance>;

function getOfferState(offer: ReplacementOffer): keyof typeof OFFER_APPEARANCES {
  if (offer.answer) return offer.answer;
  if (offer.withdrawn) return 'withdrawn';
  return offer.receivedAt ? 'received' : 'sent';
}

/** A ranking position with its figures and, for an offer, what became of it. */
export function RankedMemberRow({ member }: { member: Candidate | ReplacementOffer }): ReactNode {
  const { t } = useTranslation();
  const { position, displayName, rank } = member;
  const title = `${position}. ${displayName}`;
  const figures = joinDetails(formatRecentHours(member), rank);
  if (!('sentAt' in member)) return <ListRow title={title} subtitle={figures} />;

  const { sentAt, receivedAt, answeredAt } = member;
  const state = getOfferState(member);
  const formatInstant = (instant: string): string =>
    toCalendarDate(instant) === toCalendarDate(sentAt)
      ? formatTime(instant)
      : formatDateTime(instant);
  const times = joinDetails(
    receivedAt && t('replacements.timeline.receivedAt', { time: formatInstant(receivedAt) }),
    answeredAt && t('replacements.timeline.answeredAt', { time: formatInstant(answeredAt) }),
  );
  return (
    <ListRow
      title={title}
      subtitle={[figures, times].filter(Boolean).join('\n')}
      trailing={
        <StatusBadge
          {...OFFER_APPEARANCES[state]}
          label={t(`replacements.timeline.offerStates.${state}`)}
        />
      }
    />
  );
}
