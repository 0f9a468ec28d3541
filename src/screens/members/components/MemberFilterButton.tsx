import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '../../../components/FilterButton';
import { EMPLOYMENTS } from '../../../constants/members';
import { useRankOptions } from '../../../hooks/ranks';
import { useSkillOptions } from '../../../hooks/skills';
import { useStationOptions } from '../../../hooks/stations';
import type { MemberQuery } from '../../../services/members';
import { buildOptions } from '../../../utils/options';

export type MemberFilters = Pick<
  MemberQuery,
  'stationId' | 'rank' | 'skill' | 'employment' | 'active'
>;

interface MemberFilterButtonProps {
  filters: MemberFilters;
  onChange(filters: MemberFilters): void;
}

export function MemberFilterButton(props: MemberFilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const stationOptions = useStationOptions();
  const rankOptions = useRankOptions();
  const skillOptions = useSkillOptions();
  const employmentOptions = buildOptions(EMPLOYMENTS, value => t(`members.employments.${value}`));
  return (
    <FilterButton<MemberFilters>
      {...props}
      groups={[
        { name: 'stationId', label: t('common.station'), options: stationOptions },
        { name: 'employment', label: t('members.fields.employment'), options: employmentOptions },
        { name: 'rank', label: t('members.fields.rank'), options: rankOptions },
        { name: 'skill', label: t('members.fields.skill'), options: skillOptions },
        {
          name: 'active',
          label: t('members.status'),
          options: [{ value: 'false', label: t('members.inactive') }],
        },
      ]}
    />
  );
}
