import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { RADIUS, TOUCH_TARGET } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { formatRange } from '../../../utils/availabilityFormat';
import { joinDetails } from '../../../utils/text';
import type { Cell, CellStatus } from '../weekCells';
import { StatusTile } from './StatusTile';

interface CellButtonProps {
  cell: Cell;
  status: CellStatus;
  showsLabel: boolean;
  disabled: boolean;
  onPress(): void;
}

export function CellButton({
  cell,
  status,
  showsLabel,
  disabled,
  onPress,
}: CellButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { occurrences, range } = cell;
  const hasEntry = status === cell.coverage && occurrences.length > 0;
  const isWeekly = hasEntry && occurrences.every(occurrence => occurrence.weeklyRepeat);
  const isPending = hasEntry && occurrences.some(occurrence => occurrence.isPending);
  const canAddEntry = status === 'unset' && !disabled;
  const weeklyIcon = isWeekly && status === 'available' ? 'repeat' : undefined;

  return (
    <Touchable
      aria-label={joinDetails(
        formatRange(range),
        t(`availability.status.${status}`),
        isWeekly && t('availability.format.weekly'),
        isPending && t('sync.pendingBadge'),
      )}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <StatusTile
        status={status}
        icon={canAddEntry ? 'plus' : weeklyIcon}
        label={showsLabel && status !== 'unset' ? t(`availability.cell.${status}`) : undefined}
        style={[styles.tile, canAddEntry && [styles.unset, { borderColor: colors.outline }]]}
      />
      {isPending && (
        <View style={styles.pendingIcon}>
          <Icon name="cloud-upload-outline" size={13} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: RADIUS.control },
  disabled: { opacity: 0.45 },
  tile: { flexGrow: 1, minHeight: TOUCH_TARGET.standard, borderRadius: RADIUS.control },
  unset: { borderWidth: 1, borderStyle: 'dashed' },
  pendingIcon: { position: 'absolute', top: 3, right: 7 },
});
