import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/common/Row';
import { useReplacementAction } from '../../../hooks/replacements';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Replacement } from '../../../services/replacements';

interface OfferButtonsProps {
  replacement: Replacement;
  size: 'medium' | 'large';
}

/** An answer is never queued: only the server knows whether the request is still open. */
export function OfferButtons({ replacement, size }: OfferButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const acceptOffer = useReplacementAction('accept');
  const declineOffer = useReplacementAction('decline');
  return (
    <>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('replacements.offer.connectionRequired')}
        />
      )}
      <Row>
        {replacement.ownOffer === 'pending' && (
          <Button
            variant="outlined"
            size={size}
            label={t('replacements.actions.decline')}
            isBusy={declineOffer.isPending}
            disabled={acceptOffer.isPending}
            onPress={() => declineOffer.mutate(replacement.id)}
          />
        )}
        <Button
          size={size}
          icon={size === 'large' ? 'check' : undefined}
          label={t('replacements.actions.accept')}
          isBusy={acceptOffer.isPending}
          disabled={declineOffer.isPending}
          onPress={() => acceptOffer.mutate(replacement.id)}
        />
      </Row>
    </>
  );
}
