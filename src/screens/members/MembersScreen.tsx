import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../components/common/SearchBar';
import { NoMatchState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useMembers } from '../../hooks/members';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { ImportButton } from '../imports/components/ImportButton';
import { MemberFilterButton, type MemberFilters } from './components/MemberFilterButton';
import { MemberRow } from './components/MemberRow';
import { SetupPrompt } from './components/SetupPrompt';
import { useMemberTable } from './useMemberTable';

export default function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdministrator = useMembership().member.role === 'admin';
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<MemberFilters>({});
  const table = useMemberTable();
  const isFiltered = search !== '' || Object.values(filters).some(Boolean);
  const members = useMembers({
    ...filters,
    ...table.sortQuery,
    active: filters.active ?? 'true',
    search,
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
        <SearchBar
          defaultValue={search}
          placeholder={t('members.searchPlaceholder')}
          onChange={setSearch}
        >
          <MemberFilterButton filters={filters} onChange={setFilters} />
        </SearchBar>
      }
    >
      <QueryList
        query={members}
        table={table}
        emptyState={<NoMatchState />}
        ListHeaderComponent={
          inviteAction && !isFiltered ? (
            <SetupPrompt
              isOnlyMember={members.data?.length === 1 && !members.isPlaceholderData}
              inviteAction={inviteAction}
            />
          ) : null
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
