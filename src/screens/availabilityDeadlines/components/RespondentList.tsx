import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { Card, CardList } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { VirtualList } from '../../../components/common/VirtualList';
import { EmptyState } from '../../../components/EmptyState';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Deadline, Respondent } from '../../../services/availabilityDeadlines';
import { textPhoneNumber } from '../../../services/contactLinks';
import { formatDay } from '../../../utils/dateFormat';
import { countUnanswered } from '../answers';

const ANSWER_ORDER = ['none', 'entered', 'confirmed'] as const;

function RespondentRow({ displayName: name, photoKey, phone, answer }: Respondent): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} photoKey={photoKey} />}
      title={name}
      control={
        answer === 'none' &&
        phone !== null && (
          <IconButton
            icon="message-text-outline"
            label={t('availabilityDeadlines.textMember', { name })}
            onPress={() => textPhoneNumber(phone)}
          />
        )
      }
    />
  );
}

export function RespondentList({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pullToRefresh = usePullToRefresh();
  const { respondents = [], dueOn, startsOn, stationId } = deadline;
  const memberCount = respondents.length;
  const answerCount = memberCount - countUnanswered(deadline);
  const filterByAnswer = (answer: Respondent['answer']): Respondent[] =>
    respondents.filter(respondent => respondent.answer === answer);

  if (memberCount === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('availabilityDeadlines.noMemberTitle')}
        message={t('availabilityDeadlines.noMemberMessage')}
      />
    );
  }
  return (
    <VirtualList
      {...pullToRefresh}
      items={ANSWER_ORDER.flatMap(filterByAnswer)}
      getKey={({ id }) => id}
      getGroupTitle={({ answer }) => t(`availabilityDeadlines.answers.${answer}`)}
      getGroupDetail={({ answer }) => String(filterByAnswer(answer).length)}
      renderRow={respondent => <RespondentRow {...respondent} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card>
            <View style={styles.figures}>
              <Text variant="bodyStrong">{t('availabilityDeadlines.received')}</Text>
              <Text variant="figure">
                {t('availabilityDeadlines.progress', { answerCount, memberCount })}
              </Text>
            </View>
            <MeterBar segments={[{ value: answerCount, color: 'success' }]} total={memberCount} />
            <Text variant="secondary">
              {t('availabilityDeadlines.due', { date: formatDay(dueOn) })}
            </Text>
          </Card>
          <CardList>
            <ListRow
              leading={<IconTile icon="account-group-outline" />}
              title={t('availability.team.title')}
              onPress={() => navigation.navigate('TeamAvailability', { date: startsOn, stationId })}
            />
          </CardList>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 16 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
