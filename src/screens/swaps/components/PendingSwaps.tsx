import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import type { Swap } from '../../../services/swaps';
import { SwapRow } from './SwapRow';

/** The header of the list of replacement requests. Renders nothing without a pending swap. */
export function PendingSwaps({ swaps }: { swaps: Swap[] }): ReactNode {
  const { t } = useTranslation();
  if (swaps.length === 0) return null;
  return (
    <View style={styles.section}>
      <Section title={t('swaps.listTitle')}>
        <CardList>
          {swaps.map(swap => (
            <SwapRow key={swap.id} swap={swap} />
          ))}
        </CardList>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: 16 } });
