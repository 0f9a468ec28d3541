import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useMember } from '../../hooks/members';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { TrainingFile } from './components/TrainingFile';

export default function MemberTrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { memberId } = useRouteParams<'MemberTraining'>();
  const memberQuery = useMember(memberId);
  const title = t('training.file.title');

  return (
    <QueryScreen title={title} query={memberQuery}>
      {member => (
        <Screen
          title={member.displayName}
          subtitle={title}
          containsList
          headerActions={
            <IconButton
              icon="account-outline"
              label={t('training.file.openProfile')}
              onPress={() => navigation.navigate('Member', { memberId })}
            />
          }
        >
          <TrainingFile member={member} />
        </Screen>
      )}
    </QueryScreen>
  );
}
