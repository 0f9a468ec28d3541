import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRowButton } from '../../components/DeleteRowButton';
import { StationGroupedList } from '../../components/StationGroupedList';
import { useDeleteShiftTemplate, useShiftTemplates } from '../../hooks/shiftTemplates';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { NoTemplateState } from './components/NoTemplateState';
import { TemplateRow } from './components/TemplateRow';

export default function ShiftTemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templatesQuery = useShiftTemplates();
  const deleteTemplate = useDeleteShiftTemplate();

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
      <StationGroupedList
        query={templatesQuery}
        emptyState={<NoTemplateState />}
        renderRow={template => (
          <TemplateRow
            template={template}
            control={
              <DeleteRowButton
                label={t('shifts.templates.delete', { name: template.name })}
                consequence={t('shifts.templates.deleteMessage')}
                onDelete={() => deleteTemplate.mutate(template.id)}
              />
            }
            onPress={() => navigation.navigate('EditShiftTemplate', { templateId: template.id })}
          />
        )}
      />
    </Screen>
  );
}
