import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Row';
import { getUsableData, QueryView } from '../../components/QueryView';
import { useApplyRoster, useRosterPreview } from '../../hooks/planning';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { PreviewList } from './components/PreviewList';
import { usePlannedMonth } from './usePlannedMonth';

export default function RosterPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { period, label } = usePlannedMonth();
  const previewQuery = useRosterPreview(period);
  const applyRoster = useApplyRoster();
  const assignments = getUsableData(previewQuery)?.assignments ?? [];

  function applyPreview(): void {
    applyRoster.mutate(
      { ...period, assignments },
      { onSuccess: () => navigation.goBack(), onError: () => void previewQuery.refetch() },
    );
  }

  return (
    <Screen
      title={t('planning.preview.title')}
      subtitle={label}
      width="narrow"
      backIcon="close"
      containsList
      footer={
        <Row>
          <Button
            size="large"
            variant="outlined"
            label={t('common.discard.confirm')}
            onPress={navigation.goBack}
          />
          <Button
            size="large"
            label={t('planning.preview.apply')}
            disabled={assignments.length === 0}
            isBusy={applyRoster.isPending}
            onPress={applyPreview}
          />
        </Row>
      }
    >
      <QueryView query={previewQuery}>{preview => <PreviewList preview={preview} />}</QueryView>
    </Screen>
  );
}
