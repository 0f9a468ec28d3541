import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { PendingBadge } from '../../../components/PendingBadge';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Inspection } from '../../../services/inspections';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { INSPECTION_TARGETS } from '../targetRegistry';
import { ResultBadge } from './ResultBadge';

export function InspectionRow({
  inspection,
  isPending,
}: {
  inspection: Inspection;
  isPending?: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const { id, targetType, date, inspectorName, result, details } = inspection;
  const detailValues = INSPECTION_TARGETS[targetType]
    .describeDetails(details)
    .map(({ value }) => value);
  return (
    <ListRow
      title={formatDate(date)}
      subtitle={joinDetails(inspectorName, ...detailValues)}
      trailing={
        <View style={styles.badges}>
          <ResultBadge result={result} />
          {isPending && <PendingBadge />}
        </View>
      }
      onPress={() => navigation.navigate('Inspection', { inspectionId: id })}
    />
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4 },
});
