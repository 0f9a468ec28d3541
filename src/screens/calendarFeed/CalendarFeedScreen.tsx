import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { EmptyState } from '../../components/EmptyState';
import {
  useCalendarFeedStatus,
  useCreateCalendarFeed,
  useRevokeCalendarFeed,
} from '../../hooks/calendarFeed';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import type { CalendarFeedStatus } from '../../services/calendarFeed';
import { confirmAction } from '../../store/confirmationStore';
import { formatDate } from '../../utils/dateFormat';
import { SubscriptionOptions } from './components/SubscriptionOptions';

function CalendarFeed({ createdAt }: CalendarFeedStatus): ReactNode {
  const { t } = useTranslation();
  const createFeed = useCreateCalendarFeed();
  const revokeFeed = useRevokeCalendarFeed();
  // The server keeps only a hash, so the URL is known only just after its creation.
  const url = createFeed.data?.url;

  async function confirmChange(change: 'replace' | 'revoke'): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`calendarFeed.${change}.title`),
      message: t('calendarFeed.revocationMessage'),
      confirmLabel: t(`calendarFeed.${change}.confirm`),
    });
    if (!isConfirmed) return;
    if (change === 'replace') createFeed.mutate();
    else revokeFeed.mutate(undefined, { onSuccess: createFeed.reset });
  }

  if (createdAt === null && url === undefined) {
    return (
      <Screen
        title={t('calendarFeed.title')}
        width="narrow"
        footer={
          <Button
            size="large"
            icon="link-variant"
            label={t('calendarFeed.create')}
            isBusy={createFeed.isPending}
            onPress={() => createFeed.mutate()}
          />
        }
      >
        <EmptyState
          icon="calendar-export-outline"
          title={t('calendarFeed.description')}
          message={t('calendarFeed.introduction')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('calendarFeed.title')} width="narrow">
      {url !== undefined && <SubscriptionOptions url={url} />}
      {url === undefined && createdAt !== null && (
        <Notice
          tone="success"
          message={t('calendarFeed.active', { date: formatDate(createdAt) })}
          detail={t('calendarFeed.activeHint')}
        />
      )}
      <Text variant="secondary">{t('calendarFeed.privacy')}</Text>
      {url === undefined && (
        <Button
          variant="outlined"
          icon="link-variant"
          label={t('calendarFeed.replace.label')}
          isBusy={createFeed.isPending}
          onPress={() => void confirmChange('replace')}
        />
      )}
      <Button
        variant="destructive"
        icon="link-variant-off"
        label={t('calendarFeed.revoke.label')}
        isBusy={revokeFeed.isPending}
        onPress={() => void confirmChange('revoke')}
      />
    </Screen>
  );
}

export default function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCalendarFeedStatus();
  return (
    <QueryScreen title={t('calendarFeed.title')} query={query}>
      {status => <CalendarFeed {...status} />}
    </QueryScreen>
  );
}
