import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import type { StatusAppearance } from '../../../components/common/StatusBadge';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation, type AppNavigation } from '../../../navigation/hooks';
import type { ReadinessIssue } from '../../../services/readiness';
import { formatDayAndMonth, formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

/** A longer list is replaced by its count. */
const MAX_LISTED_PPE_TYPE_COUNT = 2;

const APPEARANCES: Record<ReadinessIssue['kind'], StatusAppearance> = {
  vehicle: { icon: 'fire-truck', tone: 'error' },
  skill: { icon: 'account-alert-outline', tone: 'warning' },
  certification: { icon: 'certificate-outline', tone: 'warning' },
  ppe: { icon: 'hard-hat', tone: 'warning' },
  leave: { icon: 'bag-suitcase-outline', tone: 'warning' },
};

function openIssue({ navigate }: AppNavigation, issue: ReadinessIssue): void {
  switch (issue.kind) {
    case 'vehicle':
      return navigate('Asset', { assetId: issue.id });
    case 'skill':
      return navigate('Shift', { shiftId: issue.id });
    case 'certification':
      return navigate('Certification', { certificationId: issue.recordId });
    case 'ppe':
      return navigate('PpeSet', { memberId: issue.recordId });
    case 'leave':
      return navigate('Shift', { shiftId: issue.shiftId });
  }
}

function useIssueText(issue: ReadinessIssue): { title: string; detail: string } {
  const { t } = useTranslation();
  const getSkillName = useSkillNameLookup();
  if (issue.kind === 'vehicle') return { title: issue.name, detail: t('readiness.issues.vehicle') };
  if (issue.kind === 'skill') {
    const names = issue.skills.map(getSkillName).join(', ');
    return {
      title: t('readiness.issues.skill', { names }),
      detail: formatTimeRange(issue.start, issue.end),
    };
  }

  const ppeNames =
    issue.ppeTypes.length > MAX_LISTED_PPE_TYPE_COUNT
      ? t('readiness.ppeItems', { total: issue.ppeTypes.length })
      : issue.ppeTypes.map(type => t(`ppe.types.${type}`).toLowerCase()).join(', ');
  const names = issue.certificationName ?? ppeNames;
  return {
    title: issue.memberName,
    detail: t(`readiness.issues.${issue.kind}`, { names }),
  };
}

interface IssueRowProps {
  issue: ReadinessIssue;
  /** Adds the date and the station, in a list that is not grouped by them. */
  showsContext?: boolean;
  showsDate?: boolean;
}

export function IssueRow({
  issue,
  showsContext,
  showsDate = showsContext,
}: IssueRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const { title, detail } = useIssueText(issue);
  const date =
    issue.kind !== 'vehicle' && t('readiness.shiftDate', { date: formatDayAndMonth(issue.start) });
  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[issue.kind]} />}
      title={title}
      subtitle={joinDetails(
        detail,
        showsDate && date,
        showsContext && getStationName(issue.stationId),
      )}
      onPress={() => openIssue(navigation, issue)}
    />
  );
}
