import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { VirtualList } from '../../components/common/VirtualList';
import { QueryView } from '../../components/QueryView';
import { useDeleteShiftTemplate, useShiftTemplates } from '../../hooks/shiftTemplates';
import { useManagedStationOptions, useStationNameLookup } from '../../hooks/stations';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { ShiftTemplate } from '../../services/shiftTemplates';
import { confirmAction } from '../../store/confirmationStore';
import { NoTemplateState } from './components/NoTemplateState';
import { TemplateRow } from './components/TemplateRow';

function DeleteButton({ template: { id, name } }: { template: ShiftTemplate }): ReactNode {
  const { t } = useTranslation();
  const deleteTemplate = useDeleteShiftTemplate();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('shifts.templates.deleteTitle', { name }),
      message: t('shifts.templates.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteTemplate.mutate(id);
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="onSurfaceVariant"
      label={t('shifts.templates.delete', { name })}
      onPress={() => void confirmDeletion()}
    />
  );
}

export default function ShiftTemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templatesQuery = useShiftTemplates();
  const stationOptions = useManagedStationOptions();
  const getStationName = useStationNameLookup();
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      title={t('shifts.templates.title')}
      width="narrow"
      containsList
      addAction={{
        label: t('shifts.templates.add'),
        onPress: () => navigation.navigate('NewShiftTemplate'),
      }}
    >
      <QueryView query={templatesQuery}>
        {templates => (
          <VirtualList
            {...pullToRefresh}
            items={stationOptions.flatMap(({ value }) =>
              templates.filter(({ stationId }) => stationId === value),
            )}
            getKey={({ id }) => id}
            getGroupTitle={({ stationId }) => getStationName(stationId)}
            ListEmptyComponent={<NoTemplateState />}
            renderRow={template => (
              <TemplateRow
                template={template}
                control={<DeleteButton template={template} />}
                onPress={() =>
                  navigation.navigate('EditShiftTemplate', { templateId: template.id })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
