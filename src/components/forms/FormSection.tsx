import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
});
