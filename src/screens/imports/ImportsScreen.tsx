import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Text } from '../../components/common/Text';
import { IMPORT_ENTITY_TYPES, IMPORT_ICONS } from '../../constants/imports';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { canImport } from '../../utils/importPermissions';

export default function ImportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  return (
    <Screen title={t('administration.imports.title')} width="narrow" canRefresh={false}>
      {canImport(member, 'station') && <Text variant="secondary">{t('imports.orderHint')}</Text>}
      <CardList>
        {IMPORT_ENTITY_TYPES.filter(entityType => canImport(member, entityType)).map(entityType => (
          <DetailRow
            key={entityType}
            icon={IMPORT_ICONS[entityType]}
            value={t(`imports.entities.${entityType}.title`)}
            label={t(`imports.entities.${entityType}.description`)}
            onPress={() => navigation.navigate('Import', { entityType })}
          />
        ))}
      </CardList>
    </Screen>
  );
}
