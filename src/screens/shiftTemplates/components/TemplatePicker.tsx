import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { CardList } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Section } from '../../../components/common/Section';
import { QueryPlaceholder } from '../../../components/QueryView';
import { useShiftTemplates } from '../../../hooks/shiftTemplates';
import { useAppNavigation } from '../../../navigation/hooks';
import { NoTemplateState } from './NoTemplateState';
import { TemplateRow } from './TemplateRow';

interface TemplatePickerProps {
  stationId: string;
  isBusy: boolean;
  onSelect(templateId: string): void;
}

export function TemplatePicker({ stationId, isBusy, onSelect }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const templatesQuery = useShiftTemplates();
  const templates = templatesQuery.data?.filter(template => template.stationId === stationId);
  if (!templates) return <QueryPlaceholder query={templatesQuery} />;
  if (templates.length === 0) return <NoTemplateState stationId={stationId} />;

  return (
    <Section
      title={t('shifts.templates.choose')}
      action={{
        label: t('shifts.templates.manage'),
        onPress: () => navigation.navigate('ShiftTemplates'),
      }}
    >
      <CardList>
        {templates.map(template => (
          <TemplateRow
            key={template.id}
            template={template}
            trailing={
              isBusy ? (
                <ActivityIndicator aria-label={t('common.loading')} />
              ) : (
                <Icon name="plus-circle-outline" size={24} color="onSurface" />
              )
            }
            onPress={() => onSelect(template.id)}
          />
        ))}
      </CardList>
    </Section>
  );
}
