import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import type { Duty } from '../../../services/swaps';
import { PeriodHeading } from '../../replacements/components/PeriodHeading';
import { useDutyDetails } from '../useDutyDetails';

export function DutyCard({ title, duty }: { title: string; duty: Duty }): ReactNode {
  const details = useDutyDetails(duty);
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={duty.memberName} size={32} />
        <Text variant="secondaryStrong" style={styles.title}>
          {title}
        </Text>
      </View>
      <View>
        <PeriodHeading period={duty} variant="title" />
        <Text variant="secondary">{details}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
