import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/apiError';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import type { QueryState } from '../QueryView';
import { ViewerMessage } from './ViewerFrame';

/** What a viewer shows while its file loads, or when it cannot. */
export function FilePlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const retryLoad = (): void => void query.refetch();
  if (!query.error) return <ViewerMessage />;
  return (
    <ViewerMessage>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon="cloud-clock-outline"
          title={t('media.fileUnavailable')}
          message={t('media.fileUnavailableHint')}
          secondaryAction={{ label: t('common.retry'), icon: 'refresh', onPress: retryLoad }}
        />
      ) : (
        <ErrorState error={query.error} onRetry={retryLoad} />
      )}
    </ViewerMessage>
  );
}
