import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BUILDING_USE_ICONS } from '../../../constants/prevention';
import type { Building } from '../../../services/buildings';
import { joinDetails } from '../../../utils/text';
import { DetailsSection } from './DetailsSection';

export function BuildingDetails({ building }: { building: Building }): ReactNode {
  const { t } = useTranslation();
  const { use, ownerName, ownerAddress, notes } = building;
  return (
    <DetailsSection
      record={building}
      rows={[
        {
          icon: BUILDING_USE_ICONS[use ?? 'other'],
          label: t('prevention.fields.use'),
          text: use ? t(`prevention.uses.${use}`) : '',
        },
        {
          icon: 'account-key-outline',
          label: t('prevention.sections.owner'),
          text: joinDetails(ownerName, ownerAddress),
        },
        { icon: 'note-text-outline', label: t('prevention.fields.notes'), text: notes },
      ]}
    />
  );
}
