import { useState, type ReactNode } from 'react';
import { Chip } from '../../../components/common/Chip';
import { formatReportPeriod, type ReportPeriod } from '../periods';
import { PeriodSheet } from './PeriodSheet';

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange(period: ReportPeriod): void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectPeriod(selected: ReportPeriod): void {
    setIsOpen(false);
    onChange(selected);
  }

  return (
    <>
      <Chip
        icon="calendar-month-outline"
        label={formatReportPeriod(period)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet period={period} onSelect={selectPeriod} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
