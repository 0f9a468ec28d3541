import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { EmptyState } from '../../../components/EmptyState';
import { useInvitableMembers } from '../../../hooks/members';
import { useAppNavigation } from '../../../navigation/hooks';
import { useImportAction } from '../../imports/useImportAction';

interface SetupPromptProps {
  isOnlyMember: boolean;
  inviteAction: Action;
}

/** An administrator's next step: to add the team, or to invite the members who have no access. */
export function SetupPrompt({ isOnlyMember, inviteAction }: SetupPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importAction = useImportAction('member');
  const count = useInvitableMembers().data?.length ?? 0;
  if (!isOnlyMember && count === 0) return null;

  return (
    <View style={styles.container}>
      {isOnlyMember ? (
        <EmptyState
          icon="account-group-outline"
          title={t('members.setupTitle')}
          message={t('members.setupMessage')}
          action={{ ...inviteAction, label: t('members.inviteFirst') }}
          secondaryAction={importAction}
        />
      ) : (
        <Notice
          tone="info"
          icon="email-outline"
          message={t('members.invitations.pending', { count })}
          action={{
            label: t('members.profile.sendInvitation'),
            onPress: () => navigation.navigate('InviteMembers'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 12 },
});
