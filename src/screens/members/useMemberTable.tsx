import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { TextCell, TitleCell } from '../../components/table/Cells';
import type { ListTable } from '../../components/table/columns';
import { useServerSort } from '../../components/table/useServerSort';
import { useStationNameLookup } from '../../hooks/stations';
import { useAppNavigation } from '../../navigation/hooks';
import type { Schemas } from '../../services/apiTypes';
import type { Member } from '../../services/members';

type SortKey = Schemas['MemberSortKey'];

export function useMemberTable(): ListTable<Member, SortKey> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();

  function getAccessLabel({ active, invitedAt }: Member): string | undefined {
    if (!active) return t('members.inactive');
    return invitedAt ? t('members.invitationPending') : undefined;
  }

  return {
    ...useServerSort<SortKey>('displayName'),
    onPressRow: ({ id }) => navigation.navigate('Member', { memberId: id }),
    columns: [
      {
        key: 'displayName',
        label: t('members.fields.displayName'),
        flex: 2.2,
        renderCell: member => (
          <TitleCell
            leading={<Avatar name={member.displayName} photoKey={member.photoKey} />}
            title={member.displayName}
            subtitle={getAccessLabel(member)}
          />
        ),
      },
      {
        key: 'rank',
        label: t('members.fields.rank'),
        flex: 1.1,
        renderCell: ({ rank }) => <TextCell text={rank} />,
      },
      {
        key: 'role',
        label: t('members.fields.role'),
        flex: 1,
        renderCell: ({ role }) => <TextCell text={t(`members.roles.${role}`)} />,
      },
      {
        key: 'station',
        label: t('members.fields.stations'),
        flex: 1.3,
        renderCell: ({ stationIds }) => (
          <TextCell text={stationIds.map(getStationName).join(', ')} />
        ),
      },
      {
        key: 'employment',
        label: t('members.fields.employment'),
        flex: 1,
        renderCell: ({ employment }) => <TextCell text={t(`members.employments.${employment}`)} />,
      },
      {
        label: t('members.fields.phone'),
        flex: 1,
        renderCell: ({ phone }) => <TextCell text={phone} />,
      },
    ],
  };
}
