import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { useFileExport } from '../../components/media/useFileExport';
import { StationFilter } from '../../components/StationFilter';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { LabelSheetQuery } from '../../services/labels';
import { SheetPreview } from './components/SheetPreview';

export default function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const { targetType, id, memberId } = useRouteParams<'Labels'>();
  const { stationId } = useStationFilter();
  const { exportFile, exportDialog } = useFileExport();
  const [skippedCount, setSkippedCount] = useState(0);
  const coversStation = !id && !memberId;
  const params: LabelSheetQuery = {
    targetType,
    id,
    memberId,
    skippedCount,
    stationId: coversStation ? stationId : undefined,
  };

  return (
    <Screen
      title={t('labels.title')}
      subtitle={t(id ? 'labels.sheet.singleLabel' : `labels.sheet.subjects.${targetType}`)}
      width="narrow"
      canRefresh={false}
      headerActions={coversStation && <StationFilter />}
      footer={
        <Button
          size="large"
          icon="printer-outline"
          label={t('labels.sheet.create')}
          onPress={() =>
            exportFile({ url: '/labels/sheet', params, fileName: t('labels.sheet.fileName') })
          }
        />
      }
    >
      <Notice
        tone="neutral"
        message={t('labels.sheet.format')}
        detail={t('labels.sheet.formatHint')}
      />
      <Section title={t('labels.sheet.firstLabel')}>
        <SheetPreview firstIndex={skippedCount} onChange={setSkippedCount} />
      </Section>
      {exportDialog}
    </Screen>
  );
}
