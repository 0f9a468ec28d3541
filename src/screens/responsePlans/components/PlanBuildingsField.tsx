import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { Field } from '../../../components/forms/Field';
import { useFormField } from '../../../hooks/useFormField';
import type { Building } from '../../../services/buildings';
import { joinDetails } from '../../../utils/text';
import { linkBuilding, type PlanFormBuilding, type PlanFormValues } from '../planForm';
import { BuildingPickerSheet } from './BuildingPickerSheet';

export function PlanBuildingsField(): ReactNode {
  const { t } = useTranslation();
  const {
    value: buildings,
    error,
    setValue: setBuildings,
  } = useFormField<PlanFormBuilding[]>('buildings');
  const { setValues } = useFormikContext<PlanFormValues>();
  const [isPicking, setIsPicking] = useState(false);

  function addBuilding(building: Building): void {
    setIsPicking(false);
    void setValues(values => linkBuilding(values, building));
  }

  return (
    <Field label={t('prevention.tabs.buildings')} error={error}>
      {buildings.length > 0 && (
        <CardList>
          {buildings.map(({ id, address, name }, index) => (
            <ListRow
              key={id}
              title={address}
              subtitle={joinDetails(index === 0 && t('prevention.plans.mainBuilding'), name)}
              control={
                <IconButton
                  icon="close"
                  label={t('prevention.plans.unlinkBuilding', { address })}
                  onPress={() => setBuildings(buildings.filter(other => other.id !== id))}
                />
              }
            />
          ))}
        </CardList>
      )}
      <Button
        variant="outlined"
        icon="link-variant"
        label={t('prevention.plans.linkBuilding')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BuildingPickerSheet onSelect={addBuilding} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}
