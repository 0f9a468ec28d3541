import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { useMembership } from '../../../hooks/useMembership';
import type { Swap } from '../../../services/swaps';
import { DutyCard } from './DutyCard';

interface DutyPairProps extends Pick<Swap, 'offered' | 'requested'> {
  hasLinks?: boolean;
}

/** The member's own duty comes first. */
export function DutyPair({ offered, requested, hasLinks }: DutyPairProps): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const [first, second] =
    requested.memberId === member.id ? [requested, offered] : [offered, requested];
  const isParticipant = first.memberId === member.id;
  return (
    <View style={styles.pair}>
      <DutyCard
        duty={first}
        hasLink={hasLinks}
        title={isParticipant ? t('swaps.released') : t('swaps.dutyOf', { name: first.memberName })}
      />
      <View style={styles.arrows}>
        <Icon name="swap-vertical" size={26} />
      </View>
      <DutyCard
        duty={second}
        hasLink={hasLinks}
        title={t(isParticipant ? 'swaps.acquired' : 'swaps.dutyOf', { name: second.memberName })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: 8 }, arrows: { alignItems: 'center' } });
