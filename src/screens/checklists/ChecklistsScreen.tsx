import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { TARGET_TYPES } from '../../constants/inspections';
import { useChecklists } from '../../hooks/checklists';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { buildOptions } from '../../utils/options';
import { INSPECTION_TARGETS } from '../inspections/targetRegistry';
import { ChecklistRow } from './components/ChecklistRow';

export default function ChecklistsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useMembership().member;
  const requestedType = useRouteParams<'Checklists'>()?.targetType;
  const editableTypes = TARGET_TYPES.filter(type =>
    INSPECTION_TARGETS[type].checklistEditorRoles.includes(role),
  );
  const targetType =
    editableTypes.find(type => type === requestedType) ?? editableTypes[0] ?? 'asset';
  const checklistsQuery = useChecklists();
  const openNewChecklist = (): void => navigation.navigate('EditChecklist', { targetType });

  return (
    <Screen
      title={t('inspections.checklists.title')}
      width="narrow"
      addAction={{ label: t('inspections.checklists.add'), onPress: openNewChecklist }}
      toolbar={
        <SegmentedControl
          isFullWidth
          label={t('inspections.checklists.title')}
          options={buildOptions(editableTypes, type => t(`inspections.targetTypes.${type}`))}
          value={targetType}
          onChange={type => navigation.setParams({ targetType: type })}
        />
      }
    >
      <QueryView query={checklistsQuery}>
        {allChecklists => {
          const checklists = allChecklists.filter(checklist => checklist.targetType === targetType);
          return checklists.length > 0 ? (
            <CardList>
              {checklists.map(checklist => (
                <ChecklistRow key={checklist.id} checklist={checklist} />
              ))}
            </CardList>
          ) : (
            <EmptyState
              icon="format-list-checks"
              title={t('inspections.checklists.emptyTitle')}
              message={t('inspections.checklists.emptyMessage')}
              action={{ label: t('inspections.checklists.addFirst'), onPress: openNewChecklist }}
            />
          );
        }}
      </QueryView>
      <Notice
        tone="neutral"
        message={t('inspections.checklists.defaultsNotice')}
        detail={targetType === 'asset' ? t('inspections.checklists.circleCheckNotice') : undefined}
      />
    </Screen>
  );
}
