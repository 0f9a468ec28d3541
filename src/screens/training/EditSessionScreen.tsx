import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainingSession } from '../../hooks/trainingSessions';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { SessionForm } from './components/SessionForm';

export default function EditSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTrainingSession(useRouteParams<'EditTrainingSession'>().sessionId);
  const title = t('training.sessions.edit');
  return (
    <QueryScreen title={title} query={query}>
      {session => <SessionForm title={title} initial={session} />}
    </QueryScreen>
  );
}
