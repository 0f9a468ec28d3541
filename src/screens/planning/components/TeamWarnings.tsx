import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import type { GeneratedShifts } from '../../../services/planning';
import { formatExclusionReasons } from '../../../utils/eligibilityFormat';
import { formatCrewNames } from '../../replacements/replacementText';

/** One notice per eligibility rule that a rotation overrode. */
export function TeamWarnings({ warnings }: Pick<GeneratedShifts, 'warnings'>): ReactNode {
  const { t } = useTranslation();
  return [...new Set(warnings.flatMap(({ reasons }) => reasons))].map(reason => {
    const names = warnings
      .filter(({ reasons }) => reasons.includes(reason))
      .map(({ displayName }) => displayName);
    return (
      <Notice
        key={reason}
        tone="warning"
        message={formatExclusionReasons([reason])}
        detail={t('planning.teamWarning', { names: formatCrewNames(names) })}
      />
    );
  });
}
