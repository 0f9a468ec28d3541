import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useReplacementAction } from '../../../hooks/replacements';
import { useStationOptions } from '../../../hooks/stations';
import { useMembership } from '../../../hooks/useMembership';
import type { Replacement } from '../../../services/replacements';
import { canManageStation } from '../../../utils/permissions';
import { isActiveRequest } from '../replacementStage';

/** Renders only for an officer, while offers go to one station among several. */
export function WidenButton({ replacement }: { replacement: Replacement }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const hasOtherStations = useStationOptions().length > 1 && !replacement.allStations;
  const widenRequest = useReplacementAction('widen');
  const isMatching = isActiveRequest(replacement) && !replacement.awaitingApproval;
  if (!isMatching || !hasOtherStations || !canManageStation(member, replacement.stationId)) {
    return null;
  }
  return (
    <Button
      variant="outlined"
      icon="arrow-expand-all"
      label={t('replacements.actions.widen')}
      isBusy={widenRequest.isPending}
      onPress={() => widenRequest.mutate(replacement.id)}
    />
  );
}
