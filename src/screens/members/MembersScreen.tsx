import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../components/common/SearchBar';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useMembers } from '../../hooks/members';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { ImportButton } from '../imports/components/ImportButton';
import { MemberFilterButton, type MemberFilters } from './components/MemberFilterButton';
import { MemberRow } from './components/MemberRow';
import { useMemberTable } from './useMemberTable';

export default function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdministrator = useMembership().member.role === 'admin';
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<MemberFilters>({});
  const table = useMemberTable();
  const members = useMembers({
    ...filters,
    ...table.sortQuery,
    active: filters.active ?? 'true',
    search: useDebouncedValue(search),
  });
  const inviteAction = isAdministrator
    ? { label: t('members.invite'), onPress: () => navigation.navigate('NewMember') }
    : undefined;

  return (
    <Screen
      title={t('members.title')}
      headerActions={<ImportButton entityType="member" />}
      addAction={inviteAction}
      containsList
      toolbar={
        <SearchBar value={search} placeholder={t('members.searchPlaceholder')} onChange={setSearch}>
          <MemberFilterButton filters={filters} onChange={setFilters} />
        </SearchBar>
      }
    >
      <QueryList
        query={members}
        table={table}
        isFiltered={search !== '' || Object.values(filters).some(Boolean)}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('members.emptyTitle')}
            message={t('members.emptyMessage')}
            action={inviteAction}
          />
        }
        renderRow={member => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          />
        )}
      />
    </Screen>
  );
}
