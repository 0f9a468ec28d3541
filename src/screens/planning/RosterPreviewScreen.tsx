import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Row';
import { EmptyState } from '../../components/EmptyState';
import { getUsableData, QueryView } from '../../components/QueryView';
import { useApplyRoster, useRosterPreview } from '../../hooks/planning';
import { useStationNameLookup } from '../../hooks/stations';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { formatMonth } from '../../utils/dateFormat';
import { capitalizeFirstLetter, joinDetails } from '../../utils/text';
import { PreviewList } from './components/PreviewList';
import { usePlannedMonth } from './usePlannedMonth';

export default function RosterPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const period = usePlannedMonth();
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
      subtitle={joinDetails(
        capitalizeFirstLetter(formatMonth(period.from)),
        getStationName(period.stationId),
      )}
      width="narrow"
      backIcon="close"
      containsList
      footer={
        assignments.length > 0 && (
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
              isBusy={applyRoster.isPending}
              onPress={applyPreview}
            />
          </Row>
        )
      }
    >
      <QueryView query={previewQuery}>
        {preview =>
          preview.assignments.length + preview.vacancies.length > 0 ? (
            <PreviewList preview={preview} />
          ) : (
            <EmptyState
              icon="calendar-check-outline"
              title={t('planning.preview.emptyTitle')}
              message={t('planning.preview.emptyMessage')}
              secondaryAction={{
                label: t('planning.preview.backToSteps'),
                onPress: () =>
                  navigation.popTo('Planning', { date: period.from, stationId: period.stationId }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
