import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StationFilter } from '../../components/StationFilter';
import { useReplacements } from '../../hooks/replacements';
import { useIsWideEnough, useLayoutSize } from '../../hooks/useLayoutSize';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { buildOptions } from '../../utils/options';
import { OwnShiftSheet } from './components/OwnShiftSheet';
import { LIST_TABS, ReplacementList, type ListTab } from './components/ReplacementList';
import { ReplacementPane } from './components/ReplacementPane';

export default function ReplacementsScreen(): ReactNode {
  const { t } = useTranslation();
  const layoutSize = useLayoutSize();
  const hasHeaderButton = useIsWideEnough('twoColumns');
  const { stationId } = useStationFilter();
  const [tab, setTab] = useState<ListTab>('active');
  const [selectedId, setSelectedId] = useState<string>();
  const [isChoosingShift, setIsChoosingShift] = useState(false);
  const addAction = {
    label: t('replacements.form.assignment.title'),
    onPress: () => setIsChoosingShift(true),
  };
  const query = useReplacements(
    tab === 'active' ? { active: 'true', stationId } : { status: tab, stationId },
  );
  const selected = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
  const selection =
    layoutSize === 'expanded' && selected
      ? { id: selected.id, onChange: setSelectedId }
      : undefined;

  return (
    <Screen
      title={t('replacements.title')}
      headerActions={
        <>
          <StationFilter />
          {hasHeaderButton && (
            <Button
              variant="outlined"
              icon="plus"
              label={t('replacements.list.newRequest')}
              onPress={addAction.onPress}
            />
          )}
        </>
      }
      containsList
      toolbar={
        <SegmentedControl<ListTab>
          label={t('replacements.list.status')}
          options={buildOptions(LIST_TABS, value => t(`replacements.list.tabs.${value}`))}
          value={tab}
          isFullWidth={layoutSize === 'compact'}
          onChange={setTab}
        />
      }
    >
      <View style={styles.columns}>
        <View style={styles.list}>
          <ReplacementList
            tab={tab}
            query={query}
            addAction={addAction}
            hasAddButton={!hasHeaderButton}
            selection={selection}
          />
        </View>
        {selection && <ReplacementPane key={selection.id} replacementId={selection.id} />}
      </View>
      {isChoosingShift && <OwnShiftSheet onClose={() => setIsChoosingShift(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 24 },
  list: { flex: 1 },
});
