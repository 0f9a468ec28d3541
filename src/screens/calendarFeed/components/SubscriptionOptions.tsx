import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Card, CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { getPlatform } from '../../../platform';
import { openLink } from '../../../services/contactLinks';
import { showErrorToast, showToast } from '../../../services/toast';

/** Android has no app for webcal links: Google Calendar subscribes through this page. */
const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

export function SubscriptionOptions({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { copyText } = getPlatform();
  const webcalUrl = url.replace(/^https?:/, 'webcal:');

  async function exportUrl(): Promise<void> {
    if (copyText) {
      await copyText(url);
      showToast({ message: t('calendarFeed.copied') });
    } else {
      await Share.share({ message: url });
    }
  }

  return (
    <>
      <Notice
        tone="success"
        message={t('calendarFeed.created')}
        detail={t('calendarFeed.createdHint')}
      />
      <Section title={t('calendarFeed.subscribe')}>
        <CardList>
          {Platform.OS !== 'android' && (
            <ListRow
              leading={<IconTile icon="calendar-plus-outline" />}
              title={t('calendarFeed.deviceCalendar')}
              subtitle={t('calendarFeed.deviceCalendarHint')}
              onPress={() => openLink(webcalUrl)}
            />
          )}
          <ListRow
            leading={<IconTile icon="open-in-new" />}
            title={t('calendarFeed.google')}
            subtitle={t('calendarFeed.googleHint')}
            onPress={() => openLink(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl))}
          />
          <ListRow
            leading={<IconTile icon={copyText ? 'content-copy' : 'share-variant-outline'} />}
            title={t(copyText ? 'calendarFeed.copy' : 'calendarFeed.share')}
            subtitle={t('calendarFeed.otherHint')}
            onPress={() => void exportUrl().catch(showErrorToast)}
          />
        </CardList>
      </Section>
      <Section title={t('calendarFeed.link')}>
        <Card>
          <Text selectable variant="secondary">
            {url}
          </Text>
        </Card>
      </Section>
    </>
  );
}
