import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { OptionRow } from '../../../components/common/OptionRow';
import { Sheet } from '../../../components/common/Sheet';
import { useToday } from '../../../hooks/useDepartmentTime';
import { formatReportPeriod, getPresetPeriod, PERIOD_PRESETS, type ReportPeriod } from '../periods';
import { CustomPeriodSheet } from './CustomPeriodSheet';

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange(period: ReportPeriod): void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom'>();
  const selectedPreset = PERIOD_PRESETS.find(preset => {
    const { from, to } = getPresetPeriod(preset, today);
    return from === period.from && to === period.to;
  });

  function selectPeriod(selected: ReportPeriod): void {
    setOpenSheet(undefined);
    onChange(selected);
  }

  return (
    <>
      <Chip
        icon="calendar-month-outline"
        label={formatReportPeriod(period)}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <Sheet title={t('reports.period.title')} onClose={() => setOpenSheet(undefined)}>
          <CardList>
            {PERIOD_PRESETS.map(preset => (
              <OptionRow
                key={preset}
                role="radio"
                option={{
                  value: preset,
                  label: t(`reports.period.presets.${preset}`),
                  description: formatReportPeriod(getPresetPeriod(preset, today)),
                }}
                isSelected={preset === selectedPreset}
                onPress={() => selectPeriod(getPresetPeriod(preset, today))}
              />
            ))}
            <OptionRow
              role="radio"
              option={{ value: 'custom', label: t('reports.period.custom') }}
              isSelected={selectedPreset === undefined}
              onPress={() => setOpenSheet('custom')}
            />
          </CardList>
        </Sheet>
      )}
      {openSheet === 'custom' && (
        <CustomPeriodSheet
          period={period}
          onSelect={selectPeriod}
          onClose={() => setOpenSheet('presets')}
        />
      )}
    </>
  );
}
