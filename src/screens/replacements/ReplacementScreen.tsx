import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { TwoColumns } from '../../components/common/TwoColumns';
import { useReplacement } from '../../hooks/replacements';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { ReplacementDetail } from '../../services/replacements';
import { canManageStation } from '../../utils/permissions';
import { OfferButtons } from './components/OfferButtons';
import { OfferDetails } from './components/OfferDetails';
import { RequestButtons } from './components/RequestButtons';
import { RequestDetails } from './components/RequestDetails';
import { Timeline } from './components/Timeline';
import { isActiveRequest, needsAnswer } from './replacementStage';
import { useRequestActions } from './useRequestActions';

function OfferView({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('replacements.offer.title')}
      width="narrow"
      headerActions={
        <IconButton
          icon="history"
          label={t('replacements.timeline.title')}
          onPress={() =>
            navigation.push('Replacement', { replacementId: replacement.id, view: 'request' })
          }
        />
      }
      footer={
        isActiveRequest(replacement) && <OfferButtons replacement={replacement} size="large" />
      }
    >
      <OfferDetails replacement={replacement} />
    </Screen>
  );
}

function RequestView({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const actions = useRequestActions(replacement);
  return (
    <Screen
      title={t('replacements.request.title')}
      footer={actions.length > 0 && <RequestButtons replacement={replacement} />}
    >
      <TwoColumns
        first={<RequestDetails replacement={replacement} />}
        second={<Timeline replacement={replacement} />}
      />
    </Screen>
  );
}

export default function ReplacementScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { replacementId, view } = useRouteParams<'Replacement'>();
  const query = useReplacement(replacementId);

  function showsOffer(replacement: ReplacementDetail): boolean {
    if (view === 'request' || replacement.ownOffer === null) return false;
    return needsAnswer(replacement) || !canManageStation(member, replacement.stationId);
  }

  return (
    <QueryScreen title={t('replacements.request.title')} query={query}>
      {replacement =>
        showsOffer(replacement) ? (
          <OfferView replacement={replacement} />
        ) : (
          <RequestView replacement={replacement} />
        )
      }
    </QueryScreen>
  );
}
