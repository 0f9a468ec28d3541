import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../../components/common/SelectSheet';
import type { Label } from '../../../services/labels';
import { joinDetails } from '../../../utils/text';

interface MatchSheetProps {
  matches: Label[];
  onSelect(path: string): void;
  onClose(): void;
}

export function MatchSheet({ matches, ...sheetProps }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = matches.map(({ path, name, holderName, serial }) => ({
    value: path,
    label: name,
    description: joinDetails(holderName, serial),
  }));
  return <SelectSheet {...sheetProps} title={t('labels.scan.severalMatches')} options={options} />;
}
