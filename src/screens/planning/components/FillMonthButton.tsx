import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useAppNavigation } from '../../../navigation/hooks';
import type { CalendarDate } from '../../../utils/calendarDate';

export function FillMonthButton({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="outlined"
      icon="auto-fix"
      label={t('planning.title')}
      onPress={() => navigation.navigate('Planning', { date })}
    />
  );
}
