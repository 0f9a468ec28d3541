import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTile } from '../../../components/common/DateTile';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Replacement } from '../../../services/replacements';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { formatParticipants } from '../replacementText';
import { StageBadge } from './ReplacementBadges';

interface ReplacementRowProps {
  replacement: Replacement;
  /** Defaults to opening the request's screen. */
  onPress?(): void;
}

/** Unlike ListRow, it moves a long status under the text rather than wrapping the status. */
export function ReplacementRow({ replacement, onPress }: ReplacementRowProps): ReactNode {
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const { id, start, end, stationId } = replacement;
  return (
    <Touchable
      style={styles.row}
      onPress={onPress ?? (() => navigation.navigate('Replacement', { replacementId: id }))}
    >
      <DateTile date={start} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{formatTimeRange(start, end)}</Text>
          <Text variant="secondary">
            {joinDetails(formatParticipants(replacement), getStationName(stationId))}
          </Text>
        </View>
        <View style={styles.status}>
          <StageBadge replacement={replacement} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, flexBasis: 130 },
  status: { maxWidth: '100%' },
});
