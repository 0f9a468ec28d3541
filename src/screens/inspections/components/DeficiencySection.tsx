import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { useTargetDeficiencies } from '../../../hooks/deficiencies';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { TargetReference } from '../../../services/inspections';
import { DeficiencyRow } from './DeficiencyRow';

/** Renders nothing for a target that has never had a deficiency. */
export function DeficiencySection({
  canResolve,
  ...reference
}: TargetReference & { canResolve: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: deficiencies, error, refetch } = useTargetDeficiencies(reference);
  const [showsResolved, setShowsResolved] = useState(false);

  if (!deficiencies && error && isOnline) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <Notice
        tone="warning"
        message={t('inspections.deficiencies.loadFailed')}
        action={retryAction}
      />
    );
  }
  if (!deficiencies?.length) return null;

  const openDeficiencies = deficiencies.filter(({ status }) => status === 'open');
  const resolvedCount = deficiencies.length - openDeficiencies.length;
  const visibleDeficiencies = showsResolved ? deficiencies : openDeficiencies;
  const toggleAction = {
    label: showsResolved
      ? t('inspections.deficiencies.hideResolved')
      : t('inspections.deficiencies.showResolved', { count: resolvedCount }),
    onPress: () => setShowsResolved(!showsResolved),
  };
  return (
    <Section
      title={t('inspections.deficiencies.title')}
      action={resolvedCount > 0 ? toggleAction : undefined}
    >
      <CardList>
        {visibleDeficiencies.map(deficiency => (
          <DeficiencyRow key={deficiency.id} deficiency={deficiency} canResolve={canResolve} />
        ))}
        {visibleDeficiencies.length === 0 && (
          <ListRow
            leading={<IconTile icon="check" />}
            title={t('inspections.deficiencies.noneOpen')}
          />
        )}
      </CardList>
    </Section>
  );
}
