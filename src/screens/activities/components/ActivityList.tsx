import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { SearchBar } from '../../../components/common/SearchBar';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useActivities } from '../../../hooks/activities';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import { formatMonth, formatTimeRange } from '../../../utils/dateFormat';
import { capitalizeFirstLetter, joinDetails } from '../../../utils/text';
import { useRecordActivityAction } from '../useRecordActivityAction';

/** It ignores the station filter, since several stations attend the same incident. */
export function ActivityList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const recordActivity = useRecordActivityAction();
  const [search, setSearch] = useState('');
  const query = useActivities({ search });

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          defaultValue={search}
          placeholder={t('activities.searchPlaceholder')}
          onChange={setSearch}
        />
      </View>
      <QueryList
        query={query}
        isFiltered={search !== ''}
        emptyState={
          <EmptyState
            icon="fire-truck"
            title={t('activities.emptyTitle')}
            message={t(recordActivity ? 'activities.emptyMessage' : 'activities.emptyReadOnly')}
            action={recordActivity && { ...recordActivity, label: t('activities.recordFirst') }}
          />
        }
        getGroupTitle={activity => capitalizeFirstLetter(formatMonth(activity.start))}
        renderRow={({ id, typeName, number, stationId, start, end, attendeeCount }) => (
          <ListRow
            leading={<DateTile date={start} />}
            title={typeName}
            subtitle={[
              joinDetails(
                formatTimeRange(start, end),
                t('training.attendance.count', { count: attendeeCount }),
              ),
              joinDetails(getStationName(stationId), number),
            ].join('\n')}
            onPress={() => navigation.navigate('Activity', { activityId: id })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 12 },
});
