import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useSlotCandidates } from '../../../hooks/eligibility';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useMembership } from '../../../hooks/useMembership';
import type { Shift, Slot } from '../../../services/shifts';
import { canManageStation } from '../../../utils/permissions';
import { useAssignMember } from '../useAssignMember';
import { useSlotNameLookup } from '../useSlotNameLookup';
import { CandidateSheet } from './CandidateSheet';

interface AssignSheetProps {
  title: string;
  shiftId: string;
  slotId: string;
  onClose(): void;
}

function AssignSheet({ title, shiftId, slotId, onClose }: AssignSheetProps): ReactNode {
  const [allStations, setAllStations] = useState(false);
  const candidatesQuery = useSlotCandidates(slotId, allStations);
  const assignMember = useAssignMember({ shiftId, slotId }, onClose);
  return (
    <CandidateSheet
      title={title}
      query={candidatesQuery}
      allStations={allStations}
      onChangeAllStations={setAllStations}
      onAssign={assignMember}
      onClose={onClose}
    />
  );
}

export function VacantSlotRow({ shift, slot }: { shift: Shift; slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { member } = useMembership();
  const [isAssigning, setIsAssigning] = useState(false);
  const slotName = useSlotNameLookup()(slot.skill);
  const assignLabel = t('shifts.crew.assignSlot', { skill: slotName });

  return (
    <>
      <ListRow
        leading={
          <View style={[styles.placeholder, { borderColor: colors.warning }]}>
            <Icon name="plus" color="warning" />
          </View>
        }
        title={t(shift.status === 'completed' ? 'shifts.crew.unfilled' : 'shifts.crew.vacant')}
        subtitle={slotName}
        control={
          canManageStation(member, shift.stationId) && (
            <Button
              variant="outlined"
              size="small"
              label={t('shifts.crew.assign')}
              accessibilityLabel={assignLabel}
              onPress={() => setIsAssigning(true)}
            />
          )
        }
      />
      {isAssigning && (
        <AssignSheet
          title={assignLabel}
          shiftId={shift.id}
          slotId={slot.id}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 20,
  },
});
