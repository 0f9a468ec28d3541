import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { UpcomingShiftsSection } from '../../shifts/components/UpcomingShiftsSection';

/** Leads to the shift for which the member needs a replacement or a swap. */
export function OwnShiftSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Sheet
      title={t('replacements.list.chooseShift')}
      onClose={onClose}
      footer={
        <Button
          variant="outlined"
          icon="calendar-month-outline"
          label={t('replacements.list.openCalendar')}
          onPress={() => navigation.navigate('Calendar', { filter: 'mine' })}
        />
      }
    >
      <UpcomingShiftsSection memberId={member.id} />
    </Sheet>
  );
}
