import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { WaterPointMap } from '../../components/map/WaterPointMap';
import { QueryView } from '../../components/QueryView';
import { ListSkeleton } from '../../components/skeletons/ListSkeleton';
import { useImportRoadFile, useStreetMap } from '../../hooks/streetMaps';
import { Screen } from '../../layout/Screen';
import { getErrorMessage } from '../../services/errorMessage';
import { NoteRow } from '../prevention/components/NoteRow';
import { RoadFileCard } from './components/RoadFileCard';

export default function StreetMapScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useStreetMap();
  const importRoadFile = useImportRoadFile();

  return (
    <Screen
      title={t('waterPoints.streetMap.title')}
      width="narrow"
      footer={
        <>
          {importRoadFile.error && (
            <Notice tone="error" message={getErrorMessage(importRoadFile.error)} />
          )}
          <Button
            size="large"
            icon="upload"
            label={t(query.data ? 'waterPoints.streetMap.replace' : 'waterPoints.streetMap.import')}
            isBusy={importRoadFile.isPending}
            onPress={() => importRoadFile.mutate()}
          />
        </>
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {streetMap =>
          streetMap ? (
            <RoadFileCard streetMap={streetMap} />
          ) : (
            <Notice
              tone="info"
              message={t('waterPoints.streetMap.emptyTitle')}
              detail={t('waterPoints.streetMap.emptyMessage')}
            />
          )
        }
      </QueryView>
      <WaterPointMap waterPoints={[]} />
      <CardList>
        <NoteRow
          icon="file-outline"
          label={t('waterPoints.streetMap.formatTitle')}
          text={t('waterPoints.streetMap.format')}
        />
        <NoteRow
          icon="town-hall"
          label={t('waterPoints.streetMap.sourceTitle')}
          text={t('waterPoints.streetMap.source')}
        />
      </CardList>
    </Screen>
  );
}
